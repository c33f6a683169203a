import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import nativeColors from './src/theme/nativeColors.json';

const APPLICATION_ID = 'app.threespoons.mobile';
const BRAND_DIRECTORY = './assets/images/brand';

function validateReleaseApiUrl(apiUrl = ''): void {
  // `expo export` only checks the bundles and makes no installable app, so it needs no server.
  if (apiUrl === '' && process.argv.includes('export')) return;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" must be an https:// URL in a release build`);
  }
}

if (process.env.NODE_ENV === 'production') validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Three Spoons',
  slug: 'three-spoons',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${BRAND_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // By default AsyncStorage, and so the log, is left out of device backups.
      RCTAsyncStorageExcludeFromBackup: false,
      // Plain HTTP reaches only the local network, where Metro and the development server run.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: `${BRAND_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${BRAND_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: nativeColors.adaptiveIconBackground,
    },
    // Prebuild adds these. The app needs only the network and vibration.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${BRAND_DIRECTORY}/splash-light.png`,
        imageWidth: 240,
        backgroundColor: nativeColors.splashBackground.light,
        dark: {
          image: `${BRAND_DIRECTORY}/splash-dark.png`,
          backgroundColor: nativeColors.splashBackground.dark,
        },
      },
    ],
    // Its own Android backup rules would leave out the log; withAndroidBackupRules replaces them.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    // The plugin's dialog theme is light in dark mode too, so the accent has no dark variant.
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: nativeColors.androidDatePickerAccent } } } },
    ],
    // The plugin uploads source maps during a release build, which fails without a Sentry project.
    ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    './plugins/withAndroidBackupRules',
    './plugins/withAsyncStorageSize',
  ],
};

export default config;
