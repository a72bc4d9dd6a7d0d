import { getDaysLeft, REPURCHASE_NOTICE_DAYS } from '@triada/domain/business/alerts';
import type { Balance } from '@triada/domain/business/balances';
import { isClientCardId, listJoinCandidates, type Customer } from '@triada/domain/business/customers';
import { formatPhone } from '@triada/domain/business/phone';
import type { Supply } from '@triada/domain/business/supplies';
import { buildPatch } from '@triada/domain/sync/changes';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { useToday } from '../../../time/clock';
import { Avatar } from '../../../ui/avatar';
import { Button, IconButton } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import type { Action } from '../../../ui/use-action';
import { RunOutBadge } from '../alerts/run-out-badge';
import { openNewPayment, openNewSale } from '../navigation';
import { useCanEditBusiness } from '../queries';
import { useAmountFormat } from '../use-amount-format';
import { StreakCount, useLastOpenLabel } from './client-status';
import { MessageButton } from './message-button';
import { customerStrings } from './strings';

export function ContactCard({ customer, onMessage }: { customer: Customer; onMessage: Action }): ReactNode {
  const canEdit = useCanEditBusiness();
  const lastOpenLabel = useLastOpenLabel(customer);
  const { name, card, client } = customer;

  return (
    <Card>
      <Row>
        <Avatar name={name} size={56} />
        <Column fill gap={0}>
          <Text variant="subheading">{name}</Text>
          {card?.phone !== undefined && (
            <Text selectable variant="caption">
              {formatPhone(card.phone)}
            </Text>
          )}
          <Row wrap gap={8}>
            <Text variant="caption">{lastOpenLabel}</Text>
            {client && <StreakCount streak={client.streak} />}
          </Row>
        </Column>
        {canEdit && <MessageButton name={name} onPress={onMessage} />}
      </Row>
    </Card>
  );
}

interface BalanceCardProps {
  customerId: string;
  balance: Balance;
  onRemind: Action;
}

export function BalanceCard({ customerId, balance, onRemind }: BalanceCardProps): ReactNode {
  const t = useStrings(customerStrings);
  const { formatDate } = useFormatters();
  const formatAmount = useAmountFormat();
  const canEdit = useCanEditBusiness();
  const [oldestDebt] = balance.debts;
  const tone = oldestDebt ? 'streak' : 'money';

  return (
    <Card tone={tone}>
      <Column accessible gap={0}>
        <Text variant="label" color={tone}>
          {t(oldestDebt ? 'balanceOwed' : 'balanceCredit')}
        </Text>
        <Text variant="title">{formatAmount(Math.abs(balance.owedCents), balance.currency)}</Text>
        {oldestDebt && (
          <Text variant="caption">
            {t(oldestDebt.saleId === undefined ? 'owedBefore' : 'owedSince', {
              date: formatDate(oldestDebt.date, 'withYear'),
            })}
          </Text>
        )}
      </Column>
      {oldestDebt && canEdit && (
        <Row gap={8}>
          <Column fill>
            <Button
              variant="secondary"
              icon={HandCoins}
              label={t('recordPayment')}
              onPress={() => openNewPayment(customerId)}
            />
          </Column>
          <IconButton variant="outlined" icon={MessageCircle} label={t('remind')} onPress={onRemind} />
        </Row>
      )}
    </Card>
  );
}

export function SupplyRow({ customerId, supply }: { customerId: string; supply: Supply }): ReactNode {
  const t = useStrings(customerStrings);
  const { formatDate } = useFormatters();
  const canEdit = useCanEditBusiness();
  const daysLeft = getDaysLeft(supply, useToday());
  const { productId, productName } = supply.lastLine;
  const sellAgainButton = (
    <IconButton
      variant="outlined"
      icon={Repeat}
      label={t('sellProductAgain', { name: productName })}
      onPress={() => openNewSale({ customerId, productId })}
    />
  );

  return (
    <ListRow
      title={productName}
      subtitle={t('runsOutOn', { date: formatDate(supply.runOutDate, 'withYear') })}
      trailing={canEdit && sellAgainButton}
    >
      {daysLeft <= REPURCHASE_NOTICE_DAYS && <RunOutBadge daysLeft={daysLeft} />}
    </ListRow>
  );
}

/** The cards that were joined to `customer`, and the way to join another. */
export function JoinCard({ customer, customers }: { customer: Customer; customers: Customer[] }): ReactNode {
  const t = useStrings(customerStrings);
  const { store } = useSession();
  const kind = isClientCardId(customer.id) ? 'client' : 'typed';
  const separateCard = (cardId: string): Promise<void> =>
    store.saveChanges([buildPatch('customer', cardId, { joinedToId: null })]);

  return (
    <ListCard>
      {customer.joinedCards.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} size={40} />}
          title={name}
          subtitle={t('joinedCard')}
          trailing={<Button variant="text" label={t('separate')} onPress={() => separateCard(id)} />}
        />
      ))}
      {listJoinCandidates(customer, customers).length > 0 && (
        <ListRow
          leading={<IconTile icon={Link} tone="mind" size={40} />}
          title={t(`join.${kind}`)}
          subtitle={t(`joinDetail.${kind}`)}
          onPress={() => router.navigate(`/business/customers/${customer.id}/join`)}
        />
      )}
    </ListCard>
  );
}
