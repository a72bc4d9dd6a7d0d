import { expect, test } from 'vitest';
import { findLatestWeightKg } from './latest-weight';

test('a soft-deleted weight is not the latest', () => {
  const olderEntry = { date: '2027-03-09', measuredAt: '2027-03-09T14:00:00Z', weightKg: 72 };
  const newerEntry = { date: '2027-03-10', measuredAt: '2027-03-10T14:00:00Z', weightKg: 95 };
  expect(findLatestWeightKg([olderEntry, { ...newerEntry, softDeletedData: newerEntry }])).toBe(72);
});
