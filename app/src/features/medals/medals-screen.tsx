import { listEarnedCodes, type Medal, type MedalCode } from '@triada/domain/medals/medals';
import { router, useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card, ListCard } from '../../ui/card';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { MedalArt } from './medal-art';
import { MedalGoal } from './medal-goal';
import { MedalSheet } from './medal-sheet';
import { medalStrings } from './strings';
import { useMedals } from './use-medals';

function EarnedMedals({ codes }: { codes: MedalCode[] }): ReactNode {
  const t = useStrings(medalStrings);
  if (codes.length === 0) return <Notice icon={Award} message={t('noneEarned')} />;

  return (
    <Card>
      <Row wrap gap={0} align="flex-start" justify="center" role="group" aria-label={t('earned')}>
        {codes.map((code) => (
          <Touchable key={code} style={styles.earnedMedal} onPress={() => router.setParams({ medal: code })}>
            <MedalArt code={code} size={88} />
            <Text variant="label" align="center">
              {t(`name.${code}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

function LockedMedals({ medals }: { medals: Medal[] }): ReactNode {
  const t = useStrings(medalStrings);
  if (medals.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('locked')} />
      <ListCard>
        {medals.map((medal) => (
          <Row key={medal.code} style={styles.lockedMedal}>
            <MedalArt code={medal.code} size={60} isLocked />
            <Column fill gap={4}>
              <Text variant="strong">{t(`name.${medal.code}`)}</Text>
              <MedalGoal medal={medal} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </>
  );
}

/** The `medal` search parameter opens the sheet of an earned medal. */
export function MedalsScreen(): ReactNode {
  const t = useStrings(medalStrings);
  const selectedCode = useLocalSearchParams().medal;
  const medals = useMedals();
  if (!medals) return null;

  const earnedCodes = listEarnedCodes(medals);
  const selectedMedal = medals.find((medal) => medal.code === selectedCode);
  const countText = t('earnedCount', { earned: earnedCodes.length, total: medals.length });

  return (
    <Screen header={<Header title={t('title')} trailing={<Badge tone="streak" label={countText} />} />}>
      <EarnedMedals codes={earnedCodes} />
      <LockedMedals medals={medals.filter((medal) => medal.earnedOn === undefined)} />
      <Text variant="caption" align="center">
        {t('streakRule')}
      </Text>
      {selectedMedal?.earnedOn !== undefined && (
        <MedalSheet
          code={selectedMedal.code}
          earnedOn={selectedMedal.earnedOn}
          onClose={() => router.setParams({ medal: undefined })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  earnedMedal: { width: '33.3%', alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingVertical: 8 },
  lockedMedal: { paddingVertical: 12 },
});
