import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { ruleStrings } from './rule-strings';

const RULES = [
  { name: 'respect', icon: HeartHandshake, tone: 'mind' },
  { name: 'selling', icon: MegaphoneOff, tone: 'streak' },
  { name: 'earnings', icon: Banknote, tone: 'money' },
  { name: 'health', icon: Stethoscope, tone: 'body' },
  { name: 'photos', icon: Camera, tone: 'neutral' },
] as const;

export function RuleList(): ReactNode {
  const t = useStrings(ruleStrings);
  return (
    <>
      <Text variant="reading">{t('intro')}</Text>
      <ListCard>
        {RULES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`title.${name}`)}
            subtitle={t(`detail.${name}`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
      <Text color="muted">{t('enforcement')}</Text>
    </>
  );
}
