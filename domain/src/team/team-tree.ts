import { range, sumBy } from 'es-toolkit/math';
import { getMonthRange } from '../time/calendar';
import type { MonthlyJoins, TeamMember } from './endpoints';

export interface TeamNode extends TeamMember {
  /** 0 for a direct member of the ambassador's team. */
  depth: number;
  children: TeamNode[];
  descendantCount: number;
}

// A downline can be a chain of any length, so nothing here recurses.

/** Returns the direct members of `rootId`'s team. Siblings keep the order that they have in `members`. */
export function buildTeamTree(members: readonly TeamMember[], rootId: string): TeamNode[] {
  const nodes = members.map((member): TeamNode => ({
    ...member,
    depth: 0,
    children: [],
    descendantCount: 0,
  }));
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  for (const node of nodes) nodesById.get(node.uplineId)?.children.push(node);

  const roots = nodes.filter((node) => node.uplineId === rootId);
  const parentsFirst = listVisibleNodes(roots, () => true);
  for (const node of parentsFirst) {
    for (const child of node.children) child.depth = node.depth + 1;
  }
  for (const node of parentsFirst.reverse()) {
    node.descendantCount = sumBy(node.children, (child) => child.descendantCount + 1);
  }
  return roots;
}

/** Lists nodes depth first, and skips the descendants of those that aren't expanded. */
export function listVisibleNodes(
  roots: readonly TeamNode[],
  isExpanded: (id: string) => boolean,
): TeamNode[] {
  const visibleNodes: TeamNode[] = [];
  const stack = [...roots].reverse();
  for (let node = stack.pop(); node; node = stack.pop()) {
    visibleNodes.push(node);
    if (isExpanded(node.id)) stack.push(...[...node.children].reverse());
  }
  return visibleNodes;
}

export interface MonthlyGrowth extends MonthlyJoins {
  /** How many of the current members had joined by the end of `month`. */
  memberCount: number;
}

/** Lists the last `monthCount` months through the one that contains `today`, including those with no joins. */
export function listMonthlyGrowth(
  monthlyJoins: readonly MonthlyJoins[],
  today: string,
  monthCount: number,
): MonthlyGrowth[] {
  return range(1 - monthCount, 1).map((monthOffset) => {
    const month = getMonthRange(today, monthOffset).from;
    return {
      month,
      joinedCount: monthlyJoins.find((joins) => joins.month === month)?.joinedCount ?? 0,
      memberCount: sumBy(monthlyJoins, (joins) => (joins.month <= month ? joins.joinedCount : 0)),
    };
  });
}
