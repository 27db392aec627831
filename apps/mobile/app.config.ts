import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';
import { z } from 'zod';
import { version } from './package.json';

const APP_ID = 'app.toeboard';
const CAMERA_USAGE =
  "Toeboard uses the camera to photograph certificates and site conditions, and to scan workers' cards.";
const PHOTOS_USAGE = 'Toeboard attaches the photos that you choose to your records and messages.';
const SAVE_PHOTO_USAGE = 'Toeboard saves a photo to your library when you choose Save Image.';
const LOCAL_NETWORK_USAGE = "Toeboard connects to your organization's server on this network.";

// Copied from src/shared/theme/tokens.ts: Expo's config loader cannot import TypeScript modules.
const ACCENT_COLOR = '#FFC800';
const LIGHT_PAGE_COLOR = '#F7F7F5';
const DARK_PAGE_COLOR = '#0B0B0C';

/** Declared by Expo's template or by a library's manifest, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** From ShortcutBadger, which expo-notifications calls only in `setBadgeCountAsync`. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function readServerUrl(): string {
  const value = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!value) return '';
  if (!z.url({ protocol: /^https?$/ }).safeParse(value).success) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an http or https URL, but is "${value}"`);
  }
  return new URL(value).origin;
}

/** The expo-notifications plugin always adds the APNs entitlement; local notifications need none. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });

export default function createConfig(): ExpoConfig {
  return withoutPushEntitlement({
    name: 'Toeboard',
    slug: 'toeboard',
    version,
    scheme: 'toeboard',
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { serverUrl: readServerUrl() },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE,
        // "Save Image" in the share sheet requires this key.
        NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_USAGE,
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
    },
    plugins: [
      'expo-background-task',
      '@react-native-community/datetimepicker',
      [
        'expo-camera',
        { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_USAGE,
          photosPermission: PHOTOS_USAGE,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 112,
          backgroundColor: LIGHT_PAGE_COLOR,
          dark: { image: './assets/splash.png', backgroundColor: DARK_PAGE_COLOR },
        },
      ],
    ],
  });
}
