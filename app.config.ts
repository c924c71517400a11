import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.centling.family';
const LIGHT_BACKGROUND_COLOR = '#F5F1EB';
const DARK_BACKGROUND_COLOR = '#0A0A0F';

/** Requested by the Android template and expo-file-system. The share sheet and the picker need none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

export default function createAppConfig(): ExpoConfig {
  // A development build needs the network to load its bundle from Metro.
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

  return {
    name: 'Centling',
    slug: 'centling',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Expo otherwise registers the bundle identifier as a URL scheme.
        CFBundleURLTypes: [],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
      },
      // `pod install` adds the required-reason APIs that the native modules declare.
      privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      blockedPermissions: isDevelopmentBuild
        ? UNUSED_PERMISSIONS
        : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: LIGHT_BACKGROUND_COLOR,
      },
    },
    plugins: [
      // The text is English only, and Android would mirror the layout and the keypad in a right-to-left locale.
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}
