import type { DateTimePicker, DateTimePickerProps } from '@triada/app/ports/date-time-picker';
import type { ReactNode } from 'react';

function Picker({ mode, label, value, maxDate, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={maxDate}
      style={{ colorScheme: 'light dark', font: '20px system-ui', padding: 12 }}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
