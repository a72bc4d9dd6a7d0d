import { buildPhotoRemoval, type PhotoRecord } from '@triada/domain/photos/photo-removal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { useLocalQuery } from '../../sync/record-queries';
import { useUndoableSave } from '../../sync/use-undoable-save';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Photo } from '../photos/photo';
import { listRefusedPhotoRecords } from '../photos/photo-index';
import { recordTypeStrings } from './record-type-strings';
import { syncStrings } from './strings';

function RefusedPhotoCard({ photoRecord }: { photoRecord: PhotoRecord }): ReactNode {
  const t = useStrings(syncStrings);
  const tTypes = useStrings(recordTypeStrings);
  const getDayLabel = useDayLabel();
  const saveWithUndo = useUndoableSave();
  const { type, record } = photoRecord;

  return (
    <Card>
      <Row>
        <Photo photoId={record.photoId} label={t('photo')} style={styles.photo} />
        <Column fill gap={4}>
          <Text variant="strong">
            {tTypes(type)} · {getDayLabel(record.date)}
          </Text>
          <FieldError message={t('refusedPhoto')} />
        </Column>
      </Row>
      <Text color="muted">{t('refusedPhotoHelp')}</Text>
      <Button
        variant="secondary"
        color="danger"
        label={t('removePhoto')}
        onPress={() => saveWithUndo([buildPhotoRemoval(photoRecord)], t('photoRemoved'))}
      />
    </Card>
  );
}

export function RefusedPhotoList(): ReactNode {
  const photoRecords = useLocalQuery({
    key: ['refusedPhotos'],
    load: ({ database }) => listRefusedPhotoRecords(database),
  });
  return photoRecords?.map((photoRecord) => (
    <RefusedPhotoCard key={photoRecord.record.id} photoRecord={photoRecord} />
  ));
}

const styles = StyleSheet.create({ photo: { width: 88, height: 88 } });
