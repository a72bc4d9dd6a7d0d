import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LANGUAGE_TAGS } from '@triada/domain/i18n/locale';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../ports/date-time-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

interface CommonOptions extends Pick<DateTimePickerProps, 'mode' | 'onDismiss'> {
  timeZoneName: string;
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

/** Runs the picker in UTC, so that the device's time zone can't shift a date or a time. */
function buildOptions({ mode, value, maxDate, onChange, onDismiss }: DateTimePickerProps): CommonOptions {
  return {
    mode,
    timeZoneName: 'GMT',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    maximumDate: maxDate === undefined ? undefined : new Date(`${maxDate}T12:00:00Z`),
    onValueChange(_event, date) {
      const instant = date.toISOString();
      onChange(mode === 'date' ? instant.slice(0, 10) : instant.slice(11, 16));
    },
    onDismiss,
  };
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      {...buildOptions(props)}
      display={IOS_DISPLAYS[props.mode]}
      locale={LANGUAGE_TAGS[props.locale]}
    />
  );
}

/** Opens the dialog once. The library's component resets the user's selection whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildOptions(props)));

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const nativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
