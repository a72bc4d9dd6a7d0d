import type { Capability } from '@triada/domain/subscriptions/access';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { lockStrings } from './lock-strings';
import { useAccess } from './use-access';

interface LockedFeatureProps {
  capability: Capability;
  /** `screen` fills a `Screen`, and `card` replaces one section of it. */
  variant?: 'screen' | 'card';
  children?: ReactNode;
}

/** Renders `children` if the user has `capability`, and otherwise says why and leads to the offer. */
export function LockedFeature({ capability, variant = 'screen', children }: LockedFeatureProps): ReactNode {
  const t = useStrings(lockStrings);
  const { coachName } = useAccount();
  const { capabilities } = useAccess();
  if (capabilities[capability]) return children;

  const isBusiness = capability === 'businessRead' || capability === 'businessWrite';
  const title = t(`title.${capability}`);
  const detail = t(`detail.${capability}`);
  const message = coachName !== null && !isBusiness ? `${t('coverageEnded')} ${detail}` : detail;

  function openOffer(): void {
    router.navigate(isBusiness ? '/subscription?audience=ambassador' : '/subscription');
  }

  if (variant === 'card') {
    return (
      <Card>
        <Row align="flex-start">
          <IconTile icon={Lock} tone="streak" />
          <Column fill gap={4}>
            <Text variant="subheading">{title}</Text>
            <Text color="muted">{message}</Text>
          </Column>
        </Row>
        <Button variant="secondary" label={t('seePlans')} onPress={openOffer} />
      </Card>
    );
  }
  return (
    <>
      <Column align="center" justify="center" style={{ flexGrow: 1, padding: 16 }}>
        <Ring size={128}>
          <Icon icon={Lock} color="streak" size={44} />
        </Ring>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <Button label={t('seePlans')} onPress={openOffer} />
    </>
  );
}
