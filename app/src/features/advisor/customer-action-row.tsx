import type { CustomerAction } from '@triada/domain/advisor/contract';
import { getLastProfitCents, getLastSaleDate } from '@triada/domain/advisor/customer-stats';
import type { RepurchaseAlert } from '@triada/domain/business/alerts';
import { listOwedBalances, type Customer } from '@triada/domain/business/customers';
import { getGreetingName } from '@triada/domain/profile/greeting-name';
import Flame from 'lucide-react-native/icons/flame';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { customerStrings } from '../business/customers/strings';
import type { MessageTopic } from '../business/customers/use-customer-messages';
import { openNewPayment } from '../business/navigation';
import { useAmountFormat } from '../business/use-amount-format';
import { ActionRow, type ActionRowProps } from './action-row';
import { advisorStrings } from './strings';

interface CustomerActionRowProps {
  kind: CustomerAction['kind'];
  customer: Customer;
  alert: RepurchaseAlert | undefined;
  onMessage: (customer: Customer, topic: MessageTopic) => Promise<void>;
}

function getRunOutKey(daysLeft: number): 'ranOutOn' | 'runsOutToday' | 'runsOutOn' {
  if (daysLeft === 0) return 'runsOutToday';
  return daysLeft < 0 ? 'ranOutOn' : 'runsOutOn';
}

/** Words an action with the device's current figures. */
export function CustomerActionRow({ kind, customer, alert, onMessage }: CustomerActionRowProps): ReactNode {
  const t = useStrings(advisorStrings);
  const tCustomers = useStrings(customerStrings);
  const { formatDate } = useFormatters();
  const formatAmount = useAmountFormat();
  const { name, client } = customer;
  const [balance] = listOwedBalances(customer);
  const lastSaleDate = getLastSaleDate(customer);

  function getMessageProps(topic: MessageTopic): Pick<ActionRowProps, 'buttonLabel' | 'onPress'> {
    return {
      buttonLabel: t('message', { name: getGreetingName(name) }),
      onPress: () => onMessage(customer, topic),
    };
  }

  if (kind === 'repurchase' && alert) {
    const { runOutDate, lastLine, currency } = alert.supply;
    const dates = { date: formatDate(runOutDate, 'long'), weekday: formatDate(runOutDate, 'weekday') };
    const amount = formatAmount(getLastProfitCents(alert.supply), currency);
    const title = t(getRunOutKey(alert.daysLeft), { name, ...dates });
    const detail = t('lastProfit', { product: lastLine.productName, amount });
    return (
      <ActionRow icon={Package} tone="streak" title={title} detail={detail} {...getMessageProps(alert)} />
    );
  }
  if (kind === 'collectDebt' && balance?.debts[0]) {
    return (
      <ActionRow
        icon={HandCoins}
        tone="money"
        title={t('stillOwes', { name, amount: formatAmount(balance.owedCents, balance.currency) })}
        detail={tCustomers(balance.debts[0].saleId === undefined ? 'owedBefore' : 'owedSince', {
          date: formatDate(balance.debts[0].date, 'withYear'),
        })}
        buttonLabel={tCustomers('recordPayment')}
        onPress={() => openNewPayment(customer.id)}
      />
    );
  }
  if (kind === 'checkIn' && client) {
    return (
      <ActionRow
        icon={HeartHandshake}
        tone="mind"
        title={t('checkIn', { name })}
        detail={t('lastOpened', { count: client.daysSinceLastOpen })}
        {...getMessageProps({ kind: 'inactivity' })}
      />
    );
  }
  if (kind === 'followUp' && lastSaleDate !== undefined) {
    return (
      <ActionRow
        icon={MessageCircle}
        tone="mind"
        title={t('followUp', { name })}
        detail={t('lastBought', { date: formatDate(lastSaleDate, 'withYear') })}
        {...getMessageProps({ kind: 'greeting' })}
      />
    );
  }
  if (kind === 'congratulate' && client) {
    return (
      <ActionRow
        icon={Flame}
        tone="body"
        title={t('congratulate', { name })}
        detail={t('streak', { streak: client.streak })}
        {...getMessageProps({ kind: 'greeting' })}
      />
    );
  }
  return null;
}
