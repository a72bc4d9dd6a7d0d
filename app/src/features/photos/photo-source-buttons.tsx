import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import type { PhotoSource } from '../../ports/photo-picker';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { photoStrings } from './strings';
import { usePhotoPicker } from './use-photo-picker';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

interface PhotoSourceButtonsProps {
  onPicked: (photoId: string) => void;
  /** Set it where picking a photo is the screen's main action. */
  primarySource?: PhotoSource;
  /** Explains the denied permission before the user tries the camera. */
  isCameraDenied?: boolean;
}

/** Offers the camera and the gallery. Save the id that `onPicked` receives as a record's `photoId`. */
export function PhotoSourceButtons({
  onPicked,
  primarySource,
  isCameraDenied = false,
}: PhotoSourceButtonsProps): ReactNode {
  const t = useStrings(photoStrings);
  const { photoPicker } = usePorts();
  const { pickPhoto, isImporting, error } = usePhotoPicker(onPicked);

  if (isImporting)
    return <Button isBusy variant="secondary" label={t('importing')} onPress={() => undefined} />;
  return (
    <Column gap={8}>
      {(isCameraDenied || error === 'cameraDenied') && (
        <Notice
          icon={CameraOff}
          message={t('error.cameraDenied')}
          action={{ label: t('openSettings'), onPress: () => photoPicker.openPermissionSettings() }}
        />
      )}
      <Row wrap gap={8}>
        {SOURCES.map(({ source, icon }) => (
          <View key={source} style={styles.button}>
            <Button
              variant={source === primarySource ? 'primary' : 'secondary'}
              icon={icon}
              label={t(source)}
              onPress={() => pickPhoto(source)}
            />
          </View>
        ))}
      </Row>
      {error !== null && error !== 'cameraDenied' && <FieldError message={t(`error.${error}`)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
