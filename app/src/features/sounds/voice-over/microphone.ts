import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

const { ios, android, web: _web, ...common } = RecordingPresets.HIGH_QUALITY;

export const VOICE_EXTENSION = 'm4a';

/** Not from `useAudioRecorder`, which on unmounting would release it before its file is closed. */
export const newRecorder = (): AudioRecorder =>
  new AudioModule.AudioRecorder({
    ...common,
    ...(Platform.OS === 'ios' ? ios : android),
    numberOfChannels: 1,
    bitRate: 96_000,
    isMeteringEnabled: true,
  });
