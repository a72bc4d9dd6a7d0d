import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/states';
import { progressStrings } from './strings';
import { openNewEntry, type EntryView } from './views';

const ICONS = { weight: ChartLine, measures: Ruler, photos: Camera };

interface EmptyViewProps {
  view: EntryView;
  onAdd?: () => void;
}

export function EmptyView({ view, onAdd = () => openNewEntry(view) }: EmptyViewProps): ReactNode {
  const t = useStrings(progressStrings);
  return (
    <Card>
      <EmptyState
        icon={ICONS[view]}
        tone="body"
        title={t(`empty.${view}.title`)}
        message={t(`empty.${view}.message`)}
        action={{ label: t(`add.${view}`), onPress: onAdd }}
      />
    </Card>
  );
}
