import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import type { Action } from '../../../ui/use-action';
import { customerStrings } from './strings';

export function MessageButton({ name, onPress }: { name: string; onPress: Action }): ReactNode {
  const t = useStrings(customerStrings);
  return (
    <IconButton
      variant="outlined"
      icon={MessageCircle}
      label={t('messageCustomer', { name })}
      onPress={onPress}
    />
  );
}
