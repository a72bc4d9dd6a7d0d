import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import brand from '../domain/src/i18n/brand.json';
import permissionTexts from './permission-texts.json';

const environment = process.env as Record<string, string | undefined>;

// Both platforms block plain HTTP in a release build.
const urlSchema =
  environment.EAS_BUILD_PROFILE === 'development'
    ? z.url({ protocol: /^https?$/ })
    : z.url({ protocol: /^https$/, error: 'Expected an https:// URL' });

const buildSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  PLAY_PACKAGE_NAME: z.string().min(1),
  PUBLIC_URL: urlSchema,
  EXPO_PUBLIC_API_URL: urlSchema.regex(/[^/]$/, 'Expected no trailing slash'),
  EXPO_PUBLIC_OPERATOR_NAME: z.string().min(1),
  EXPO_PUBLIC_OPERATOR_ADDRESS: z.string().min(1),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email(),
});

// Only a build needs them all. Other tools, including the EAS CLI, read this file before they are set.
if (environment.EAS_BUILD) {
  const { error } = buildSettingsSchema.safeParse(environment);
  if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);
}

const SCHEME = 'triada';
const linkHosts = environment.PUBLIC_URL ? [new URL(environment.PUBLIC_URL).hostname] : [];

const HEALTH_PERMISSIONS = ['WEIGHT', 'EXERCISE', 'DISTANCE'].flatMap((dataType) => [
  `android.permission.health.READ_${dataType}`,
  `android.permission.health.WRITE_${dataType}`,
]);

const {
  NSCameraUsageDescription: cameraPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  NSPhotoLibraryAddUsageDescription,
  ...healthPermissionTexts
} = permissionTexts.en;

const config: ExpoConfig = {
  name: brand.appName,
  slug: 'triada',
  scheme: SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: environment.APP_STORE_BUNDLE_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // The share sheet's "Save Image" requires it.
    infoPlist: { NSPhotoLibraryAddUsageDescription },
  },
  android: {
    package: environment.PLAY_PACKAGE_NAME,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#17211C',
    },
    allowBackup: false,
    permissions: HEALTH_PERMISSIONS,
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera requires it before Android 10.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/invite/' },
    })),
  },
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  plugins: [
    ['expo-router', { root: './src/routes', sitemap: false }],
    'expo-iap',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A744E' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: '#F7F5F0',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#101512' },
      },
    ],
    'expo-sqlite',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['@kingstinct/react-native-healthkit', { ...healthPermissionTexts, background: false }],
    'react-native-health-connect',
    ['./plugins/with-health-privacy-link.ts', { privacyUrl: `${SCHEME}:///legal/privacy` }],
    './plugins/with-ios-backup-exclusion.ts',
  ],
};

export default config;
