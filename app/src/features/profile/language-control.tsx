import type { Locale } from '@triada/domain/i18n/locale';
import type { ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { profileStrings } from './strings';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function LanguageControl({ onChange }: { onChange: (locale: Locale) => unknown }): ReactNode {
  const t = useStrings(profileStrings);
  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLocale()}
      onChange={onChange}
    />
  );
}
