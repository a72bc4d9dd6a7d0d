import KeyRound from 'lucide-react-native/icons/key-round';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { accountStrings } from './strings';

const ICONS = { signIn: Sun, signUp: Sprout, reset: KeyRound };

export function AccountIntro({ formName }: { formName: keyof typeof ICONS }): ReactNode {
  const t = useStrings(accountStrings);
  return (
    <Row gap={16} style={{ paddingBottom: 8 }}>
      <Ring size={72}>
        <Icon icon={ICONS[formName]} color="streak" size={28} />
      </Ring>
      <Column fill gap={0}>
        <Text variant="subheading">{t(`intro.${formName}`)}</Text>
        <Text color="muted">{t(`introDetail.${formName}`)}</Text>
      </Column>
    </Row>
  );
}
