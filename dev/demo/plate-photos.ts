import { randomUUID } from 'node:crypto';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { parseMeal } from '@triada/domain/meals/parser/parse-meal';
import type { MealLog } from '@triada/domain/meals/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { addDays, getLocalDate } from '@triada/domain/time/calendar';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { uploadChanges } from '../devices/headless-device';
import { uploadPhoto } from '../devices/upload-photo';
import type { Persona } from './personas';

function drawOrangeSlice(x: number, y: number): string {
  const membranes = range(0, 180, 36).map((angle) => `<path d="M-58 0H58" transform="rotate(${angle})"/>`);
  return `<g transform="translate(${x} ${y})" stroke="#FFF1D6" stroke-width="4">
    <circle r="68" fill="#EE7F1B" stroke="none"/><circle r="59" fill="#FBA93B"/>${membranes.join('')}
  </g>`;
}

function drawPlate(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
    <rect width="960" height="720" fill="#3F8F78"/>
    <circle cx="480" cy="360" r="215" fill="#FFFFFF"/><circle cx="480" cy="360" r="165" fill="#F1EEE6"/>
    ${drawOrangeSlice(480, 285)}${drawOrangeSlice(412, 400)}${drawOrangeSlice(548, 400)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Logs a snack with a photo for yesterday. */
export async function seedPlatePhoto(apiUrl: string, user: Credentials, persona: Persona): Promise<void> {
  const date = addDays(getLocalDate(new Date(), persona.profile.timeZone), -1);
  const items = parseMeal('an orange', 'en').recognized.map(({ item }) => item);
  const photoId = randomUUID();
  const meal: MealLog = { date, loggedOn: date, time: '10:45', source: 'photo', items, photoId };

  await uploadChanges(apiUrl, user, [buildCreate('mealLog', `photo-${date}`, meal)]);
  await uploadPhoto(apiUrl, user, photoId, await drawPlate());
}
