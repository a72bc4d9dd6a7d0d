import { useQuery } from '@tanstack/react-query';
import { getTeamEndpoint, type Team } from '@triada/domain/team/endpoints';
import { buildTeamTree, listMonthlyGrowth, listVisibleNodes } from '@triada/domain/team/team-tree';
import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { useToday } from '../../time/clock';
import { CardSegment } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { RemoteDataAge, RemoteFallback } from '../../ui/remote-content';
import { ListScreen, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { StatTiles } from '../../ui/stat-tiles';
import { EmptyState } from '../../ui/states';
import { GrowthCard } from './growth-card';
import { MemberRow } from './member-row';
import { teamStrings } from './strings';

const CHART_MONTH_COUNT = 6;

function TeamSummary({ team: { members, monthlyJoins } }: { team: Team }): ReactNode {
  const t = useStrings(teamStrings);
  const { formatNumber } = useFormatters();
  const growth = listMonthlyGrowth(monthlyJoins, useToday(), CHART_MONTH_COUNT);
  const clientCount = sumBy(members, (member) => member.activeClientCount);

  return (
    <Column style={{ paddingBottom: 12 }}>
      <StatTiles
        stats={[
          { value: formatNumber(members.length), label: t('memberStat'), color: 'mind' },
          {
            value: formatNumber(clientCount),
            label: t('clientStat', { count: clientCount }),
            color: 'money',
          },
        ]}
      />
      <GrowthCard growth={growth} />
      <SectionHeader title={t('members')} />
    </Column>
  );
}

/** The Team segment of the Business tab. */
export function TeamView(): ReactNode {
  const t = useStrings(teamStrings);
  const { api } = useSession();
  const accountId = useAccount().id;
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const teamQuery = useQuery({
    queryKey: ['remote', 'team'],
    queryFn: () => api.callEndpoint(getTeamEndpoint, {}),
  });
  const team = teamQuery.data;
  const roots = useMemo(() => buildTeamTree(team?.members ?? [], accountId), [team, accountId]);

  if (!team || roots.length === 0) {
    return (
      <Screen>
        {team ? (
          <EmptyState icon={Network} tone="mind" title={t('emptyTitle')} message={t('emptyDetail')} />
        ) : (
          <RemoteFallback query={teamQuery} />
        )}
        <RemoteDataAge query={teamQuery} />
      </Screen>
    );
  }

  const nodes = listVisibleNodes(roots, (id) => expandedIds.includes(id));
  return (
    <ListScreen
      data={nodes}
      keyExtractor={(node) => node.id}
      ListHeaderComponent={<TeamSummary team={team} />}
      ListFooterComponent={
        <Column gap={4} style={{ paddingTop: 12 }}>
          <Footnote icon={Info} text={t('activeMeaning')} />
          <RemoteDataAge query={teamQuery} />
        </Column>
      }
      renderItem={({ item: node, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === nodes.length - 1}>
          <MemberRow
            node={node}
            isExpanded={expandedIds.includes(node.id)}
            onToggle={() => setExpandedIds(xor(expandedIds, [node.id]))}
          />
        </CardSegment>
      )}
    />
  );
}
