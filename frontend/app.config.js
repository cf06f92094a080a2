const { version } = require('./package.json');

const APP_ID = process.env.APP_ID || 'org.rallyroadbook.app';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:8000';

if (!/^https?:\/\/[^/]+\/?$/.test(SERVER_URL)) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must look like https://rally.example.org, with no path.');
}

const BLUE = '#1e3e7b';
const WHY_LOCATION = 'While you switch sharing on, the members of your rally see where you are.';

module.exports = {
  name: 'Rally Roadbook',
  slug: 'rally-roadbook',
  version,
  scheme: process.env.APP_SCHEME || 'rallyroadbook',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: BLUE },
    // The offline cache holds other people's names and messages.
    allowBackup: false,
    // expo-task-manager schedules jobs that outlast a restart, and does not ask for this itself.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
  },
  web: { output: 'single', themeColor: BLUE },
  extra: {
    serverUrl: new URL(SERVER_URL).origin,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-localization',
    ['expo-notifications', { icon: './assets/emblem.png', color: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/emblem.png', imageWidth: 240, backgroundColor: BLUE },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your profile, a rally cover, the chat and the feed.',
        cameraPermission: 'Take photos to share with the members of your rally.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION,
        locationAlwaysAndWhenInUsePermission: `${WHY_LOCATION} This goes on with the screen off.`,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // This plugin uploads source maps, and fails a build that has no Sentry account.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};
