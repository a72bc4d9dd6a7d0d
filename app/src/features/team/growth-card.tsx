import type { MonthlyGrowth } from '@triada/domain/team/team-tree';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { teamStrings } from './strings';

const MAX_BAR_HEIGHT = 72;

export function GrowthCard({ growth }: { growth: MonthlyGrowth[] }): ReactNode {
  const t = useStrings(teamStrings);
  const { formatDate, formatNumber } = useFormatters();
  const colors = useColors();
  const newMemberCount = growth.at(-1)?.joinedCount ?? 0;
  const maxMemberCount = Math.max(1, ...growth.map(({ memberCount }) => memberCount));

  return (
    <Card>
      <Row wrap gap={4} justify="space-between" align="flex-start">
        <Column gap={0}>
          <Text variant="subheading">{t('growth')}</Text>
          <Text variant="caption">{t('growthDetail')}</Text>
        </Column>
        {newMemberCount > 0 && (
          <Badge tone="mind" label={t('newThisMonth', { joinedCount: newMemberCount })} />
        )}
      </Row>
      <Row gap={0} align="flex-end">
        {growth.map(({ month, joinedCount, memberCount }, index) => {
          const isCurrentMonth = index === growth.length - 1;
          const height = (MAX_BAR_HEIGHT * memberCount) / maxMemberCount;
          const opacity = isCurrentMonth ? 1 : 0.35;
          const label = t('growthBar', {
            month: formatDate(month, 'monthAndYear'),
            memberCount,
            joinedCount,
          });
          return (
            <Column key={month} fill gap={4} accessible role="img" aria-label={label}>
              <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
                {formatNumber(memberCount)}
              </Text>
              <View style={[styles.bar, { height, opacity, backgroundColor: colors.mind }]} />
              <Text variant={isCurrentMonth ? 'label' : 'caption'} align="center" maxFontSizeMultiplier={1.5}>
                {formatDate(month, 'shortMonth')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 4, marginHorizontal: 4, borderRadius: 8 } });
