import type { Locale } from '@triada/domain/i18n/locale';
import { getLocales } from 'expo-localization';
import type { KeyValueStore } from '../db/key-value-store';
import { setLocale, subscribeToLocale } from './strings';

/** Applies the language last used on this device, or the system's, and stores later changes. */
export function restoreDeviceLocale(deviceStorage: KeyValueStore): void {
  const storedLocale = deviceStorage.getEntry<Locale>('locale');
  setLocale(storedLocale.get() ?? (getLocales()[0].languageCode === 'es' ? 'es' : 'en'));
  subscribeToLocale((locale) => void storedLocale.set(locale));
}
