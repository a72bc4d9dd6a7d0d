import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { Text } from '../../ui/text';
import { PhotoSourceButtons } from '../photos/photo-source-buttons';
import { PlateIllustration } from './plate-illustration';
import { plateStrings } from './strings';

const TIPS = [
  { name: 'frame', icon: Scan },
  { name: 'light', icon: Sun },
] as const;

/** Reads the permission again when the user returns from the phone's settings. */
function useIsCameraDenied(): boolean {
  const { photoPicker } = usePorts();
  const { data: isDenied = false } = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: () => photoPicker.isCameraDenied(),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  return isDenied;
}

export function CaptureStep({ onPicked }: { onPicked: (photoId: string) => void }): ReactNode {
  const t = useStrings(plateStrings);
  const isCameraDenied = useIsCameraDenied();

  return (
    <>
      <Column align="center" justify="center" gap={8} style={{ flexGrow: 1 }}>
        <PlateIllustration />
        <Text role="heading" variant="heading" align="center">
          {t('introTitle')}
        </Text>
        <Text color="muted" align="center">
          {t('introDetail')}
        </Text>
      </Column>
      {!isCameraDenied && (
        <Card>
          {TIPS.map(({ name, icon }) => (
            <Row key={name}>
              <Icon icon={icon} color="body" size={20} />
              <Text style={{ flexShrink: 1 }}>{t(`tip.${name}`)}</Text>
            </Row>
          ))}
        </Card>
      )}
      <PhotoSourceButtons
        primarySource={isCameraDenied ? 'gallery' : 'camera'}
        isCameraDenied={isCameraDenied}
        onPicked={onPicked}
      />
      <Footnote icon={Lock} text={t('privacy')} />
    </>
  );
}
