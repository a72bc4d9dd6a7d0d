import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/button';
import { TabHeader } from '../../ui/header';
import { HeaderFrame } from '../../ui/header-frame';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { TeamView } from '../team/team-view';
import { AdvisorView } from '../advisor/advisor-view';
import { AlertsButton } from './alerts/alerts-button';
import { ClientsView } from './customers/clients-view';
import { SalesView } from './sales/sales-view';
import { businessStrings } from './strings';

const SEGMENTS = [
  { name: 'advisor', View: AdvisorView },
  { name: 'clients', View: ClientsView },
  { name: 'sales', View: SalesView },
  { name: 'team', View: TeamView },
] as const;

/** Clients opens with no connection, and has the button for a new sale. */
const DEFAULT_SEGMENT = SEGMENTS[1];

/** The Business tab. The `view` search parameter selects the segment. */
export function BusinessScreen(): ReactNode {
  const t = useStrings(businessStrings);
  const { view } = useLocalSearchParams<{ view?: string }>();
  const segment = SEGMENTS.find(({ name }) => name === view) ?? DEFAULT_SEGMENT;

  const actions = (
    <Row gap={8}>
      <AlertsButton />
      <IconButton
        variant="outlined"
        icon={Package}
        label={t('products')}
        onPress={() => router.navigate('/business/products')}
      />
      <IconButton
        variant="outlined"
        icon={QrCode}
        label={t('invite')}
        onPress={() => router.navigate('/business/invite')}
      />
    </Row>
  );
  const header = (
    <TabHeader title={t('title')} trailing={actions}>
      <SegmentedControl
        label={t('section')}
        options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`view.${name}`) }))}
        value={segment.name}
        onChange={(name) => router.setParams({ view: name })}
      />
    </TabHeader>
  );
  return (
    <HeaderFrame header={header}>
      <segment.View />
    </HeaderFrame>
  );
}
