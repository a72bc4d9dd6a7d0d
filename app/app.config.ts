import type { ExpoConfig } from 'expo/config';
import brand from '../domain/src/i18n/brand.json';

const config: ExpoConfig = {
  name: brand.appName,
  slug: 'triada',
  scheme: 'triada',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.triada' },
  android: { package: 'com.example.triada' },
  plugins: [
    ['expo-router', { root: './src/routes' }],
    'expo-iap',
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    'expo-sqlite',
  ],
};

export default config;
