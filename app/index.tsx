import { operatorSchema } from '@triada/domain/legal/document';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { expoDatabases } from './src/adapters/expo-databases';
import { expoNotifications } from './src/adapters/expo-notifications';
import { expoPhotoFiles } from './src/adapters/expo-photo-files';
import { expoPhotoPicker } from './src/adapters/expo-photo-picker';
import { nativeHealthPlatform } from './src/adapters/health-platform';
import { nativeDateTimePicker } from './src/adapters/native-date-time-picker';
import { nativeShare } from './src/adapters/native-share';
import { secureStore } from './src/adapters/secure-store';
import { createStorePurchases } from './src/adapters/store-purchases';
import type { Ports } from './src/ports/ports';
import { Root } from './src/root';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

const ports: Ports = {
  apiConnection: { apiUrl, fetch },
  databases: expoDatabases,
  dateTimePicker: nativeDateTimePicker,
  health: nativeHealthPlatform,
  notifications: expoNotifications,
  operator: operatorSchema.parse({
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME as unknown,
    address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS as unknown,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL as unknown,
  }),
  photoFiles: expoPhotoFiles,
  photoPicker: expoPhotoPicker,
  purchases: createStorePurchases(Platform.OS === 'ios' ? 'apple' : 'google'),
  secrets: secureStore,
  share: nativeShare,
};

function App(): ReactNode {
  return <Root ports={ports} />;
}

void preventAutoHideAsync();
registerRootComponent(App);
