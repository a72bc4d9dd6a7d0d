import { randomUUID } from 'node:crypto';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import type { Pose } from '@triada/domain/progress/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { addDays, getInstant, getLocalDate } from '@triada/domain/time/calendar';
import { uploadChanges } from '../devices/headless-device';
import { uploadPhoto } from '../devices/upload-photo';
import { drawFigure } from './figure-drawing';
import type { Persona } from './personas';

/** `progress` runs from 0 on the first day of the history to 1 on the last. */
const PHOTO_DAYS: { progress: number; shirtColor: string; poses: Pose[] }[] = [
  { progress: 0, shirtColor: '#7C8B9A', poses: ['front', 'side'] },
  { progress: 0.5, shirtColor: '#3F8F78', poses: ['front'] },
  { progress: 1, shirtColor: '#D9603B', poses: ['back', 'side', 'front'] },
];

export async function seedProgressPhotos(apiUrl: string, user: Credentials, persona: Persona): Promise<void> {
  const { timeZone, sex } = persona.profile;
  const yesterday = addDays(getLocalDate(new Date(), timeZone), -1);
  const lostKg = persona.startWeightKg - persona.endWeightKg;

  const photos = PHOTO_DAYS.flatMap(({ progress, shirtColor, poses }) => {
    const date = addDays(yesterday, -Math.round((persona.historyDayCount - 1) * (1 - progress)));
    const widthFactor = 1 + 0.1 * lostKg * (1 - progress);
    return poses.map((pose, index) => {
      const measuredAt = getInstant({ date, time: `07:1${index}` }, timeZone).toISOString();
      return {
        entry: { date, measuredAt, pose, photoId: randomUUID() },
        figure: { pose, widthFactor, shirtColor, hasLongHair: sex === 'female' },
      };
    });
  });

  await uploadChanges(
    apiUrl,
    user,
    photos.map(({ entry }) => buildCreate('bodyEntry', `photo-${entry.date}-${entry.pose}`, entry)),
  );
  await Promise.all(
    photos.map(async ({ entry, figure }) =>
      uploadPhoto(apiUrl, user, entry.photoId, await drawFigure(figure)),
    ),
  );
}
