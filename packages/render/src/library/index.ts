export { builtInSound, builtInSounds, type BuiltInSound, type SoundFacts } from './built-in';
export { FASTEST_BPM, SLOWEST_BPM } from './find-beats';
export { prepareSound, UnfitSound } from './prepare-sound';
