import type { ExpoConfig } from 'expo/config';
import brand from '../domain/src/i18n/brand.json';
import permissionTexts from './permission-texts.json';

const HEALTH_PERMISSIONS = ['WEIGHT', 'EXERCISE', 'DISTANCE'].flatMap((dataType) => [
  `android.permission.health.READ_${dataType}`,
  `android.permission.health.WRITE_${dataType}`,
]);

const {
  NSCameraUsageDescription: cameraPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
  ...healthPermissionTexts
} = permissionTexts.en;

const config: ExpoConfig = {
  name: brand.appName,
  slug: 'triada',
  scheme: 'triada',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.triada' },
  android: { package: 'com.example.triada', permissions: HEALTH_PERMISSIONS },
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  plugins: [
    ['expo-router', { root: './src/routes' }],
    'expo-iap',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    'expo-sqlite',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['@kingstinct/react-native-healthkit', { ...healthPermissionTexts, background: false }],
    'react-native-health-connect',
  ],
};

export default config;
