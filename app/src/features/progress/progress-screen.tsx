import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/button';
import { TabHeader } from '../../ui/header';
import { ScreenFrame } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { MuscleMapView } from '../workouts/muscle-map-view';
import { MeasuresView, WeightView } from './metric-views';
import { PhotosView } from './photos-view';
import { ProgressList } from './progress-list';
import { progressStrings } from './strings';
import { useBodyEntries } from './use-body-entries';
import { openNewEntry, PROGRESS_VIEWS, useViewParameter } from './views';

function MusclesView(): ReactNode {
  return (
    <ProgressList data={[]} renderItem={null}>
      <MuscleMapView />
    </ProgressList>
  );
}

const VIEW_COMPONENTS = {
  weight: WeightView,
  measures: MeasuresView,
  photos: PhotosView,
  muscles: MusclesView,
};

export function ProgressScreen(): ReactNode {
  const t = useStrings(progressStrings);
  const view = useViewParameter();
  const entries = useBodyEntries();
  const SelectedView = VIEW_COMPONENTS[view];

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('title')}
          trailing={
            <IconButton
              variant="outlined"
              icon={Plus}
              label={t(`add.${view}`)}
              onPress={() => openNewEntry(view)}
            />
          }
        >
          <SegmentedControl
            label={t('title')}
            options={PROGRESS_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
        </TabHeader>
      }
    >
      {entries && <SelectedView entries={entries} />}
    </ScreenFrame>
  );
}
