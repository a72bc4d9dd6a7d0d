import type { TeamNode } from '@triada/domain/team/team-tree';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { teamStrings } from './strings';

const INDENT_WIDTH = 16;

/** Deeper rows state their level instead, so that names keep their width. */
const MAX_INDENTED_DEPTH = 3;

interface MemberRowProps {
  node: TeamNode;
  isExpanded: boolean;
  onToggle: () => void;
}

export function MemberRow({ node, isExpanded, onToggle }: MemberRowProps): ReactNode {
  const t = useStrings(teamStrings);
  const { formatNumber } = useFormatters();
  const { name, depth, activeClientCount, descendantCount } = node;
  const size = formatNumber(descendantCount);
  const activeClients = t('activeClients', { count: activeClientCount });
  const level = t('level', { level: depth + 1 });

  const content = (
    <Row gap={8} style={{ minHeight: 60, paddingVertical: 8 }}>
      {depth > 0 && (
        <Row justify="flex-end" style={{ width: Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH }}>
          <Icon icon={CornerDownRight} color="muted" size={INDENT_WIDTH} />
        </Row>
      )}
      <Avatar name={name} size={40} />
      <Column fill gap={0}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">
          {depth > MAX_INDENTED_DEPTH ? `${activeClients} · ${level}` : activeClients}
        </Text>
      </Column>
      {descendantCount > 0 && (
        <Row gap={4}>
          <Badge tone="neutral" icon={Users} label={size} />
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
        </Row>
      )}
    </Row>
  );
  if (descendantCount === 0) return content;

  const label = [name, activeClients, t('descendants', { size }), level].join(', ');
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={onToggle}>
      {content}
    </Touchable>
  );
}
