import type { ConfirmedRecord } from '@triada/domain/sync/protocol';

/** Returns the account name that the profile among `records` sets, or undefined if they hold no profile. */
export function findProfileName(records: ConfirmedRecord[]): string | undefined {
  const name = records.find((record) => record.type === 'profile')?.data?.name;
  return typeof name === 'string' ? name.trim() : undefined;
}
