// A browser has no keychain. Its storage is at least private to this origin.
export { default as secretStore } from '@react-native-async-storage/async-storage';
