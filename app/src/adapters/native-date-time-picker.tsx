import NativePicker from '@react-native-community/datetimepicker';
import { LANGUAGE_TAGS } from '@triada/domain/i18n/locale';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../ports/date-time-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Runs the picker in UTC, so that the device's time zone can't shift a date or a time. */
function Picker({ mode, locale, value, maxDate, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      locale={LANGUAGE_TAGS[locale]}
      timeZoneName="GMT"
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      maximumDate={maxDate === undefined ? undefined : new Date(`${maxDate}T12:00:00Z`)}
      onValueChange={(_event, date) => {
        const instant = date.toISOString();
        onChange(mode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16));
      }}
      onDismiss={onDismiss}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
