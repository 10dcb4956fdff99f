const LIGHT_BACKGROUND = '#F3F6F1';
const DARK_BACKGROUND = '#111813';
const PRIMARY = '#46674F';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Buvard',
  slug: 'buvard',
  scheme: 'buvard',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: 'app.buvard.mobile',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'fr' },
  },
  android: {
    package: 'app.buvard.mobile',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PRIMARY,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Buvard utilise l’appareil photo pour lire ton emploi du temps, ton agenda et tes cours.',
        photosPermission:
          'Buvard ouvre les photos que tu choisis pour lire ton emploi du temps, ton agenda et tes cours.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/with-async-storage-size.js',
  ],
  extra: { apiUrl: process.env.BUVARD_API_URL },
};
