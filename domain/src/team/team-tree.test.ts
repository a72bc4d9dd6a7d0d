import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTeamTree, listMonthlyGrowth, listVisibleNodes } from './team-tree';

function buildMember(id, uplineId) {
  return { id: String(id), uplineId: String(uplineId), name: String(id), activeClientCount: 0 };
}

const roots = buildTeamTree(
  [buildMember('c', 'b'), buildMember('a', 'me'), buildMember('d', 'me'), buildMember('b', 'a')],
  'me',
);

test('each member follows their upline, with a depth and a descendant count', () => {
  const nodes = listVisibleNodes(roots, () => true);
  expect(nodes.map(({ id, depth, descendantCount }) => `${id} ${depth} ${descendantCount}`)).toEqual([
    'a 0 2',
    'b 1 1',
    'c 2 0',
    'd 0 0',
  ]);
});

test('a collapsed member hides all descendants, including expanded ones', () => {
  expect(listVisibleNodes(roots, (id) => id === 'b').map((node) => node.id)).toEqual(['a', 'd']);
});

test('the branches of any tree add up to its size', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (choices) => {
      const members = choices.map((choice, index) => buildMember(index + 1, choice % (index + 1)));
      expect(sumBy(buildTeamTree(members, '0'), (node) => node.descendantCount + 1)).toBe(members.length);
    }),
  );
});

test('a chain of 10,000 members does not overflow the stack', () => {
  const members = range(10_000).map((index) => buildMember(index + 1, index));
  expect(buildTeamTree(members, '0')[0].descendantCount).toBe(9999);
});

test('growth carries earlier members forward, through months with no joins', () => {
  const monthlyJoins = [
    { month: '2025-03-01', joinedCount: 2 },
    { month: '2026-12-01', joinedCount: 3 },
  ];
  expect(listMonthlyGrowth(monthlyJoins, '2027-01-31', 3)).toEqual([
    { month: '2026-11-01', joinedCount: 0, memberCount: 2 },
    { month: '2026-12-01', joinedCount: 3, memberCount: 5 },
    { month: '2027-01-01', joinedCount: 0, memberCount: 5 },
  ]);
});
