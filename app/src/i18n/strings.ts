// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { APP_NAME, type Locale } from '@triada/domain/i18n/locale';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { create } from 'zustand';

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  lng: 'es',
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false, defaultVariables: { appName: APP_NAME } },
});

const useLocaleStore = create<{ locale: Locale }>(() => ({ locale: 'es' }));

/** `name_one` and `name_other` are looked up as `name`, with a `count` value. */
type LookupKey<Key> = Key extends `${infer Name}_${'one' | 'other'}` ? Name : Key;

export interface Strings<Key extends string> {
  namespace: string;
  en: Record<Key, string>;
  es: Record<NoInfer<Key>, string>;
}

export type Translator<Key extends string> = (
  key: LookupKey<Key>,
  values?: Record<string, string | number>,
) => string;

/** Registers a feature's text. The compiler requires Spanish to have exactly the English keys. */
export function defineStrings<Key extends string>(strings: Strings<Key>): Strings<Key> {
  i18n.addResourceBundle('en', strings.namespace, strings.en);
  i18n.addResourceBundle('es', strings.namespace, strings.es);
  return strings;
}

export function getLocale(): Locale {
  return useLocaleStore.getState().locale;
}

export function setLocale(locale: Locale): void {
  useLocaleStore.setState({ locale });
}

export function subscribeToLocale(listener: (locale: Locale) => void): void {
  useLocaleStore.subscribe((state) => listener(state.locale));
}

export function useLocale(): Locale {
  return useLocaleStore((state) => state.locale);
}

/** For text outside components, or in a language other than the app's. */
export function getTranslator<Key extends string>(
  strings: Strings<Key>,
  locale = getLocale(),
): Translator<Key> {
  return (key, values) => i18n.t(key, { ...values, lng: locale, ns: strings.namespace });
}

export function useStrings<Key extends string>(strings: Strings<Key>): Translator<Key> {
  const locale = useLocale();
  return useMemo(() => getTranslator(strings, locale), [strings, locale]);
}
