import { randomUUID } from 'node:crypto';
import { PROFILE_ID } from '@triada/domain/profile/records';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { buildProfile } from '@triada/domain/testing/fixtures';

const ENTRY_DATES = { date: '2027-01-04', measuredAt: '2027-01-04T15:00:00Z' };

/** A profile and a weight, which is all that a meal plan needs. */
export function buildOnboardingChanges(): Change[] {
  return [
    buildCreate('profile', PROFILE_ID, buildProfile()),
    buildCreate('bodyEntry', randomUUID(), { ...ENTRY_DATES, weightKg: 72 }),
  ];
}

/** A record that references `photoId`, which allows its upload. */
export function buildPhotoChange(photoId: string): Change {
  return buildCreate('bodyEntry', randomUUID(), { ...ENTRY_DATES, photoId, pose: 'front' });
}

export function buildExpenseChange(): Change {
  return buildCreate('moneyEntry', randomUUID(), {
    date: ENTRY_DATES.date,
    kind: 'expense',
    amountCents: 4500,
    currency: 'MXN',
    note: 'Café',
  });
}
