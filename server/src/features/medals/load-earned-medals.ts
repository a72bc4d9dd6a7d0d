import { listCompleteDates } from '@triada/domain/habits/completion';
import { listEarnedCodes, listMedals, type MedalCode } from '@triada/domain/medals/medals';
import { getLocalDate } from '@triada/domain/time/calendar';
import type { Transaction } from '../../db/database';
import { listRecords } from '../../sync/read-records';

/** Lists the medals that a user's synced records prove. */
export async function loadEarnedMedals(tx: Transaction, userId: string, now: Date): Promise<MedalCode[]> {
  const completeDates = listCompleteDates(await listRecords(tx, userId, 'dayMarks'));
  const awards = await listRecords(tx, userId, 'medalAward');
  // The UTC date serves for every zone, because a streak counts dates up to two days ahead.
  return listEarnedCodes(listMedals({ completeDates, awards }, getLocalDate(now, 'UTC')));
}
