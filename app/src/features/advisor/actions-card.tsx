import type { GeneralAction } from '@triada/domain/advisor/contract';
import { indexRepurchaseAlerts } from '@triada/domain/advisor/customer-stats';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import QrCode from 'lucide-react-native/icons/qr-code';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { AiCallStatus } from '../ai/ai-call-status';
import { useCustomerMessages } from '../business/customers/use-customer-messages';
import { ActionRow, type ActionRowProps } from './action-row';
import { CustomerActionRow } from './customer-action-row';
import { advisorStrings } from './strings';
import type { BusinessFigures } from './use-business-figures';
import { useDailyActions, type DailyAction } from './use-daily-actions';

const GENERAL_ACTIONS: Record<
  GeneralAction['kind'],
  Pick<ActionRowProps, 'icon' | 'tone'> & { path: string }
> = {
  setUp: { icon: Percent, tone: 'money', path: '/business/setup' },
  addProducts: { icon: Package, tone: 'streak', path: '/business/products/new' },
  addCustomers: { icon: Users, tone: 'mind', path: '/business/customers/import' },
  recordSale: { icon: Receipt, tone: 'money', path: '/business/sales/new' },
  inviteClients: { icon: QrCode, tone: 'mind', path: '/business/invite' },
  reviewSales: { icon: ChartColumn, tone: 'streak', path: '/business?view=sales' },
};

function GeneralActionRow({ kind }: GeneralAction): ReactNode {
  const t = useStrings(advisorStrings);
  const { path, ...appearance } = GENERAL_ACTIONS[kind];
  return (
    <ActionRow
      {...appearance}
      title={t(`${kind}.title`)}
      detail={t(`${kind}.detail`)}
      buttonLabel={t(`${kind}.button`)}
      onPress={() => router.navigate(path)}
    />
  );
}

export function ActionsCard({ figures }: { figures: BusinessFigures }): ReactNode {
  const t = useStrings(advisorStrings);
  const { actions, call, refreshActions } = useDailyActions(figures);
  const { sendMessage, confirmationSheet } = useCustomerMessages();
  const alertsByCustomerId = indexRepurchaseAlerts(figures.alerts);
  const hasActions = actions.length > 0;

  function renderAction(action: DailyAction, index: number): ReactNode {
    if (!('cardId' in action)) return <GeneralActionRow key={index} kind={action.kind} />;

    const customer = figures.customersByCardId.get(action.cardId);
    if (!customer) return null;
    return (
      <CustomerActionRow
        key={index}
        kind={action.kind}
        customer={customer}
        alert={alertsByCustomerId.get(customer.id)}
        onMessage={sendMessage}
      />
    );
  }

  return (
    <>
      {hasActions && (
        <Card>
          <Text role="heading" variant="subheading">
            {t('actionsTitle')}
          </Text>
          {actions.map(renderAction)}
        </Card>
      )}
      {!(hasActions && call.isPending) && (
        <AiCallStatus call={call} pendingMessage={t('reading')} onRetry={refreshActions} />
      )}
      {confirmationSheet}
    </>
  );
}
