import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.shortvideosharing.app';
const CAMERA_REASON = 'The camera records the clips for your videos.';
const MICROPHONE_REASON = 'The microphone records sound for your clips and voice-overs.';
const PHOTOS_REASON = 'You can add clips and photos from your library to a video.';

const config: ExpoConfig = {
  name: 'Short Video Sharing',
  slug: 'short-video-sharing',
  version: '0.1.0',
  scheme: 'svs',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // VisionCamera has no config plugin.
    infoPlist: {
      NSCameraUsageDescription: CAMERA_REASON,
      NSMicrophoneUsageDescription: MICROPHONE_REASON,
    },
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    'expo-video',
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Skia's video decoder needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
