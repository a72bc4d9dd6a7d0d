import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useFormatters } from '../i18n/formatters';
import { useLocale, useStrings } from '../i18n/strings';
import { useDayLabel } from '../i18n/use-day-label';
import type { DateTimePickerProps } from '../ports/date-time-picker';
import { usePorts } from '../ports/ports';
import { Button } from './button';
import { PickerButton } from './input';
import { Column } from './layout';
import { Sheet } from './sheet';

type DateTimeInputProps = Omit<DateTimePickerProps, 'locale' | 'onDismiss'>;

/** The platform's date or time picker, open while mounted. */
export function DateTimeDialog({
  onClose,
  ...props
}: DateTimeInputProps & { onClose: () => void }): ReactNode {
  const { Picker, presentation } = usePorts().dateTimePicker;
  const t = useStrings(commonStrings);
  const pickerProps = { ...props, locale: useLocale(), onDismiss: onClose };

  function confirmValue(value: string): void {
    onClose();
    props.onChange(value);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet title={props.label} onClose={onClose}>
      <Column align="center">
        <Picker {...pickerProps} />
      </Column>
      <Button label={t('done')} onPress={onClose} />
    </Sheet>
  );
}

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const getDayLabel = useDayLabel();
  const { formatTime } = useFormatters();
  const isDate = props.mode === 'date';

  return (
    <>
      <PickerButton
        label={props.label}
        valueText={isDate ? getDayLabel(props.value) : formatTime(props.value)}
        icon={isDate ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateTimeDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
