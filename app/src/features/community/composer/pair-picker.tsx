import { listPhotoEntries } from '@triada/domain/progress/entries';
import { xor } from 'es-toolkit/array';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { Button } from '../../../ui/button';
import { CheckMark } from '../../../ui/check-mark';
import { Header } from '../../../ui/header';
import { ModalScreen } from '../../../ui/modal-screen';
import { ListScreen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { Photo } from '../../photos/photo';
import { progressStrings } from '../../progress/strings';
import { useBodyEntries } from '../../progress/use-body-entries';
import { composerStrings } from './strings';

interface PairPickerProps {
  /** Receives the older photo first. */
  onPicked: (photoIds: string[]) => void;
  onClose: () => void;
}

export function PairPicker({ onPicked, onClose }: PairPickerProps): ReactNode {
  const t = useStrings(composerStrings);
  const tProgress = useStrings(progressStrings);
  const getDayLabel = useDayLabel();
  const entries = useBodyEntries();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  if (!entries) return null;

  const photos = listPhotoEntries(entries);

  function confirmPair(): void {
    onPicked(
      photos
        .map((photo) => photo.photoId)
        .filter((photoId) => selectedIds.includes(photoId))
        .reverse(),
    );
    onClose();
  }

  return (
    <ModalScreen label={t('pair')} onClose={onClose}>
      <ListScreen
        header={<Header title={t('pair')} onBack={onClose} />}
        footer={<Button label={t('usePair')} disabled={selectedIds.length < 2} onPress={confirmPair} />}
        numColumns={3}
        data={photos.length < 2 ? [] : photos}
        keyExtractor={(photo) => photo.id}
        ListHeaderComponent={
          <Text color="muted" style={styles.detail}>
            {t('pairDetail')}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState icon={Images} tone="body" title={t('pairEmptyTitle')} message={t('pairEmptyDetail')} />
        }
        renderItem={({ item: { photoId, pose, date } }) => (
          <Touchable
            role="checkbox"
            aria-checked={selectedIds.includes(photoId)}
            onPress={() => setSelectedIds(xor(selectedIds, [photoId]).slice(-2))}
            style={styles.option}
          >
            <Photo photoId={photoId} label={tProgress(`photoLabel.${pose}`)} style={styles.photo} />
            <Text variant="caption" align="center">
              {getDayLabel(date)}
            </Text>
            <View style={styles.checkMark}>
              <CheckMark isChecked={selectedIds.includes(photoId)} shape="circle" />
            </View>
          </Touchable>
        )}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: 4, paddingBottom: 8 },
  option: { gap: 4, padding: 4 },
  photo: { aspectRatio: 3 / 4 },
  checkMark: { position: 'absolute', top: 10, right: 10 },
});
