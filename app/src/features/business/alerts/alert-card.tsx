import { buildSuppression, SNOOZE_DAYS, type Alert } from '@triada/domain/business/alerts';
import { addDays } from '@triada/domain/time/calendar';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useUndoableSave } from '../../../sync/use-undoable-save';
import { getDeviceTime } from '../../../time/clock';
import { Avatar } from '../../../ui/avatar';
import { IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import type { Action } from '../../../ui/use-action';
import { MessageButton } from '../customers/message-button';
import { customerStrings } from '../customers/strings';
import { openCustomer, openNewSale } from '../navigation';
import { useCanEditBusiness } from '../queries';
import { businessStrings } from '../strings';
import { RunOutBadge } from './run-out-badge';
import { alertStrings } from './strings';

interface AlertCardProps {
  alert: Alert;
  onMessage: Action;
}

function AlertActions({ alert, onMessage }: AlertCardProps): ReactNode {
  const t = useStrings(alertStrings);
  const tBusiness = useStrings(businessStrings);
  const tCustomers = useStrings(customerStrings);
  const saveWithUndo = useUndoableSave();
  const { id: customerId, name } = alert.customer;

  function snoozeAlert(): Promise<void> {
    const untilDate = addDays(getDeviceTime().date, SNOOZE_DAYS);
    return saveWithUndo([buildSuppression(alert, untilDate)], t('snoozed', { count: SNOOZE_DAYS }));
  }

  return (
    <Row gap={0}>
      <Row fill wrap gap={8}>
        {alert.kind === 'repurchase' ? (
          <>
            <Chip
              label={tBusiness('sellAgain')}
              onPress={() => openNewSale({ customerId, productId: alert.supply.lastLine.productId })}
            />
            <MessageButton name={name} onPress={onMessage} />
          </>
        ) : (
          <Chip icon={MessageCircle} label={tCustomers('message')} onPress={onMessage} />
        )}
      </Row>
      <IconButton icon={AlarmClock} color="muted" label={t('snooze', { name })} onPress={snoozeAlert} />
      <IconButton
        icon={X}
        color="muted"
        label={t('dismiss', { name })}
        onPress={() => saveWithUndo([buildSuppression(alert)], t('dismissed'))}
      />
    </Row>
  );
}

export function AlertCard({ alert, onMessage }: AlertCardProps): ReactNode {
  const t = useStrings(alertStrings);
  const canEdit = useCanEditBusiness();
  const { customer } = alert;
  const isRepurchase = alert.kind === 'repurchase';

  return (
    <ListCard>
      <Column gap={4} style={canEdit && { paddingBottom: 12 }}>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={
            isRepurchase ? alert.supply.lastLine.productName : t('inactive', { count: alert.daysInactive })
          }
          onPress={() => openCustomer(customer.id)}
        >
          {isRepurchase && <RunOutBadge daysLeft={alert.daysLeft} />}
        </ListRow>
        {canEdit && <AlertActions alert={alert} onMessage={onMessage} />}
      </Column>
    </ListCard>
  );
}
