import type { ExpoConfig } from 'expo/config';
import brand from '../../domain/src/i18n/brand.json';

const config: ExpoConfig = {
  name: brand.appName,
  slug: 'triada-preview',
  scheme: 'triada',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
};

export default config;
