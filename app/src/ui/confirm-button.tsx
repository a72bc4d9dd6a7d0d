import { useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/strings';
import { Button } from './button';
import type { IconSource } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmButtonProps {
  label: string;
  icon?: IconSource;
  /** The question that heads the sheet. */
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet stays open if this rejects. */
  onConfirm: () => Promise<unknown>;
}

/** A text button for an action that can't be undone. It asks first, in a sheet. */
export function ConfirmButton(props: ConfirmButtonProps): ReactNode {
  const { label, icon, title, message, confirmLabel, onConfirm } = props;
  const t = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Button variant="text" color="danger" icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <Text color="muted">{message}</Text>
          <Button label={confirmLabel} onPress={() => onConfirm().then(closeSheet)} />
          <Button variant="text" label={t('cancel')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
