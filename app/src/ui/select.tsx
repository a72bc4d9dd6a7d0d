import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { RadioList } from './check-row';
import { PickerButton } from './input';
import type { ChoiceProps, OptionValue } from './option';
import { Sheet } from './sheet';

/** For more options than fit as chips. */
export function Select<Value extends OptionValue>(props: ChoiceProps<Value>): ReactNode {
  const t = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  function selectValue(value: Value): unknown {
    setIsOpen(false);
    return props.onChange(value);
  }

  return (
    <>
      <PickerButton
        label={props.label}
        valueText={selectedOption?.label ?? t('choose')}
        isPlaceholder={!selectedOption}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <RadioList {...props} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
