import type { MedalCode } from '@triada/domain/medals/medals';
import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useRef, type ReactNode } from 'react';
import type Svg from 'react-native-svg';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { MedalArt } from './medal-art';
import { medalStrings } from './strings';

async function renderPng(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

interface MedalSheetProps {
  code: MedalCode;
  earnedOn: string;
  onClose: () => void;
}

/** An earned medal, with the ways to share it. */
export function MedalSheet({ code, earnedOn, onClose }: MedalSheetProps): ReactNode {
  const t = useStrings(medalStrings);
  const { formatDate } = useFormatters();
  const { background } = useColors();
  const { share } = usePorts();
  const artRef = useRef<Svg>(null);
  const name = t(`name.${code}`);

  async function shareMedal(): Promise<void> {
    if (!artRef.current) return;
    await share.shareFile({
      fileName: `${code}.png`,
      mimeType: 'image/png',
      bytes: await renderPng(artRef.current),
      text: t('shareText', { name }),
    });
  }

  function postMedal(): void {
    onClose();
    router.navigate(`/community/new?medal=${code}`);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Column align="center" gap={8}>
        <MedalArt ref={artRef} code={code} size={208} backgroundColor={background} />
        <Text variant="reading" align="center">
          {t(`praise.${code}`)}
        </Text>
        <Text variant="caption">{t('earnedOn', { date: formatDate(earnedOn, 'withYear') })}</Text>
      </Column>
      <Button variant="secondary" icon={Users} label={t('post')} onPress={postMedal} />
      <Button icon={Share2} label={t('share')} onPress={shareMedal} />
    </Sheet>
  );
}
