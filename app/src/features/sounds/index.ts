export { useAudioMode } from './audio-mode';
export { musicOf, withMusic, type DraftMusic, type SoundChoice } from './draft-sounds';
export { SoundEffectPanel } from './panels/sound-effect-panel';
export { SoundPanel } from './panels/sound-panel';
export { SoundPickerSheet } from './picker/sound-picker-sheet';
export { VoiceOverPanel } from './voice-over/voice-over-panel';
