import type { Locale } from '@triada/domain/i18n/locale';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: Locale;
  /** `YYYY-MM-DD` or `HH:mm`, depending on `mode`. */
  value: string;
  maxDate?: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A dialog opens when it mounts and reports one value. An inline control needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
