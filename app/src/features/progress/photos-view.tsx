import type { PhotoEntry } from '@triada/domain/progress/entries';
import { chunk } from 'es-toolkit/array';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { Photo } from '../photos/photo';
import { BeforeAfter } from './before-after';
import { EmptyView } from './empty-view';
import { ProgressList } from './progress-list';
import { progressStrings } from './strings';
import type { BodyEntries } from './use-body-entries';
import { usePosePhotos } from './use-pose-photos';

const COLUMN_INDEXES = [0, 1, 2];

function PhotoTile({ entry }: { entry: PhotoEntry }): ReactNode {
  const t = useStrings(progressStrings);
  const getDayLabel = useDayLabel();
  return (
    <Touchable onPress={() => router.navigate(`/progress/${entry.id}?view=photos`)} style={styles.tile}>
      <Photo photoId={entry.photoId} label={t(`photoLabel.${entry.pose}`)} style={styles.photo} />
      <Text variant="caption" align="center">
        {getDayLabel(entry.date)}
      </Text>
    </Touchable>
  );
}

function PhotoRow({ entries }: { entries: PhotoEntry[] }): ReactNode {
  return (
    <Row gap={8} align="flex-start">
      {COLUMN_INDEXES.map((index) => (
        <Column key={index} fill>
          {entries[index] && <PhotoTile entry={entries[index]} />}
        </Column>
      ))}
    </Row>
  );
}

export function PhotosView({ entries }: { entries: BodyEntries }): ReactNode {
  const t = useStrings(progressStrings);
  const { poseChoice, photos, openNewPhoto } = usePosePhotos(entries);
  const [newest, oldest] = [photos[0], photos.at(-1)];

  return (
    <ProgressList
      initialNumToRender={1}
      data={chunk(photos, COLUMN_INDEXES.length)}
      renderItem={({ item }) => <PhotoRow entries={item} />}
    >
      <ChipGroup {...poseChoice} />
      {photos.length === 0 && <EmptyView view="photos" onAdd={openNewPhoto} />}
      {photos.length === 1 && <Notice tone="body" message={t('needTwoPhotos')} />}
      {newest && oldest && newest !== oldest && (
        <Card onPress={() => router.navigate(`/progress/compare?pose=${poseChoice.value}`)}>
          <Row gap={4}>
            <Column fill>
              <Text variant="subheading">{t('beforeAndAfter')}</Text>
            </Column>
            <Icon icon={ChevronRight} color="muted" size={18} />
          </Row>
          <BeforeAfter before={oldest} after={newest} entries={entries} size="thumbnail" />
        </Card>
      )}
      {photos.length > 0 && <SectionHeader title={t('photoCount', { count: photos.length })} />}
    </ProgressList>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 4, paddingBottom: 12 },
  photo: { aspectRatio: 3 / 4 },
});
