import type { MedalAward } from '@triada/domain/medals/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { listChangedData, type RecordRule } from '../../sync/record-rule';
import type { RecordStore } from '../../sync/record-store';

/** Selects the newest logs of a type, which are checked at start. */
const STARTUP_FILTER = { limit: 30 };

async function awardMedal(store: RecordStore, code: MedalAward['code'], logDates: string[]): Promise<void> {
  const [earnedOn] = [...logDates].sort();
  if (earnedOn === undefined || (await store.getRecord('medalAward', code))) return;
  await store.saveChanges([buildCreate('medalAward', code, { code, earnedOn })]);
}

/** Stores the medals for the first workout and the first progress photo, from any device. */
export const awardLogMedals: RecordRule = async (store, changedRecords) => {
  const workouts = changedRecords
    ? listChangedData(changedRecords, 'workout')
    : await store.listRecords('workout', STARTUP_FILTER);
  const workoutDates = workouts.map((workout) => workout.loggedOn);
  await awardMedal(store, 'firstWorkout', workoutDates);

  const bodyEntries = changedRecords
    ? listChangedData(changedRecords, 'bodyEntry')
    : await store.listRecords('bodyEntry', STARTUP_FILTER);
  const photoDates = bodyEntries.filter((entry) => entry.photoId !== undefined).map((entry) => entry.date);
  await awardMedal(store, 'firstPhoto', photoDates);
};
