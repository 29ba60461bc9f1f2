import { AudioModule, type AudioRecorder } from 'expo-audio';

export const VOICE_EXTENSION = 'webm';

/** The web module has the same recorder under another name, which its types leave out. */
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: typeof AudioModule.AudioRecorder;
};

export const newRecorder = (): AudioRecorder =>
  new AudioRecorderWeb({ bitRate: 96_000, isMeteringEnabled: true });
