export { builtInSound, builtInSounds, type BuiltInSound, type SoundFacts } from './built-in';
