import type { Capability } from '@triada/domain/subscriptions/access';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { lockStrings } from './lock-strings';
import { useAccess } from './use-access';

interface LockedFeatureProps {
  capability: Capability;
  children?: ReactNode;
}

/** Renders `children` if the user has `capability`, and otherwise a card that says why and leads to the offer. */
export function LockedFeature({ capability, children }: LockedFeatureProps): ReactNode {
  const t = useStrings(lockStrings);
  const { coachName } = useAccount();
  const { capabilities } = useAccess();
  if (capabilities[capability]) return children;

  const isBusiness = capability === 'businessRead' || capability === 'businessWrite';
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={Lock} tone="streak" />
        <Column fill gap={4}>
          <Text variant="subheading">{t(`title.${capability}`)}</Text>
          {coachName !== null && !isBusiness && <Text color="muted">{t('coverageEnded')}</Text>}
          <Text color="muted">{t(`detail.${capability}`)}</Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        label={t('seePlans')}
        onPress={() => router.navigate(isBusiness ? '/subscription?audience=ambassador' : '/subscription')}
      />
    </Card>
  );
}
