import { addDays } from '@triada/domain/time/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import type { StoreOffer } from '../../ports/purchases';
import { useToday } from '../../time/clock';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { offerStrings } from './offer-strings';
import { STORE_LABELS } from './store-labels';

export function TrialTimeline({ offer }: { offer: StoreOffer }): ReactNode {
  const t = useStrings(offerStrings);
  const { formatDate } = useFormatters();
  const store = STORE_LABELS[usePorts().purchases.storeName];
  const chargeDate = addDays(useToday(), offer.trialDays);

  return (
    <>
      <SectionHeader title={t('trialTitle')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={LockOpen} tone="money" size={40} />}
          title={t('trialStart')}
          subtitle={t('trialStartDetail')}
        />
        <ListRow
          leading={<IconTile icon={CalendarClock} tone="neutral" size={40} />}
          title={t('trialCancel', { date: formatDate(addDays(chargeDate, -1), 'long') })}
          subtitle={t('trialCancelDetail', { store })}
        />
        <ListRow
          leading={<IconTile icon={CreditCard} tone="neutral" size={40} />}
          title={formatDate(chargeDate, 'long')}
          subtitle={t('trialEndDetail', { price: offer.displayPrice })}
        />
      </ListCard>
    </>
  );
}
