import { FlashList } from '@shopify/flash-list';
import type { PhotoEntry } from '@triada/domain/progress/entries';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { Field } from '../../ui/field';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { CARD_RADIUS, createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasScrolled } from '../../ui/use-has-scrolled';
import { Photo } from '../photos/photo';
import { BeforeAfter } from './before-after';
import { progressStrings } from './strings';
import { useBodyEntries, type BodyEntries } from './use-body-entries';
import { usePosePhotos } from './use-pose-photos';

/** About two photos beyond each edge. */
const SELECTOR_OVERSCAN = 250;

interface PhotoSelectorProps {
  label: string;
  photos: PhotoEntry[];
  selectedId: string;
  onSelect: (entryId: string) => void;
}

function PhotoSelector({ label, photos, selectedId, onSelect }: PhotoSelectorProps): ReactNode {
  const t = useStrings(progressStrings);
  const getDayLabel = useDayLabel();
  const styles = useStyles();
  const { hasScrolled, onScroll } = useHasScrolled();

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <FlashList
          horizontal
          showsHorizontalScrollIndicator={false}
          drawDistance={hasScrolled ? SELECTOR_OVERSCAN : 0}
          onScroll={onScroll}
          data={photos}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => (
            <Touchable
              role="radio"
              aria-checked={item.id === selectedId}
              onPress={() => onSelect(item.id)}
              style={[styles.option, item.id === selectedId && styles.selected]}
            >
              <Photo photoId={item.photoId} label={t(`photoLabel.${item.pose}`)} style={styles.photo} />
              <Text variant="caption" align="center">
                {getDayLabel(item.date)}
              </Text>
            </Touchable>
          )}
        />
      </View>
    </Field>
  );
}

function Comparison({ entries }: { entries: BodyEntries }): ReactNode {
  const t = useStrings(progressStrings);
  const { poseChoice, photos, openNewPhoto } = usePosePhotos(entries);
  const [beforeId, setBeforeId] = useState<string>();
  const [afterId, setAfterId] = useState<string>();
  const before = photos.find((entry) => entry.id === beforeId) ?? photos.at(-1);
  const after = photos.find((entry) => entry.id === afterId) ?? photos[0];

  return (
    <>
      <SegmentedControl {...poseChoice} />
      {before && after && photos.length > 1 ? (
        <>
          <BeforeAfter before={before} after={after} entries={entries} size="full" />
          <PhotoSelector
            label={t('before')}
            photos={[...photos].reverse()}
            selectedId={before.id}
            onSelect={setBeforeId}
          />
          <PhotoSelector label={t('after')} photos={photos} selectedId={after.id} onSelect={setAfterId} />
        </>
      ) : (
        <EmptyState
          icon={Images}
          tone="body"
          title={t('nothingToCompare')}
          message={t('needTwoPhotos')}
          action={{ label: t('add.photos'), onPress: openNewPhoto }}
        />
      )}
    </>
  );
}

export function CompareScreen(): ReactNode {
  const t = useStrings(progressStrings);
  const entries = useBodyEntries();
  return (
    <Screen header={<Header title={t('beforeAndAfter')} />}>
      {entries && <Comparison entries={entries} />}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minWidth: 104,
    gap: 4,
    padding: 4,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.ink },
  photo: { height: 104 },
}));
