import { buildCaloriesItem } from '../meals/items';
import { buildCreate } from '../sync/changes';
import { addDays, listDates } from '../time/calendar';

export function buildProfile(overrides = {}) {
  return {
    name: 'Rosa',
    locale: 'en',
    country: 'MX',
    timeZone: 'America/Mexico_City',
    units: 'metric',
    sex: 'female',
    birthYear: 1975,
    heightCm: 160,
    goal: 'lose',
    activityLevel: 2,
    wakeTime: '06:30',
    routineText: '',
    moneyGoal: '',
    ...overrides,
  } as const;
}

export function buildWorkout(overrides = {}) {
  return {
    date: '2027-03-10',
    loggedOn: '2027-03-10',
    startedAt: '2027-03-10T14:00:00.000Z',
    activity: 'walking',
    minutes: 25,
    ...overrides,
  } as const;
}

export function buildMealLog(overrides = {}) {
  return {
    date: '2027-03-10',
    loggedOn: '2027-03-10',
    time: '08:00',
    source: 'manual',
    items: [{ ...buildCaloriesItem(143), name: { es: 'Huevo', en: 'Egg' } }],
    ...overrides,
  };
}

/** Builds the marks of `dayCount` consecutive complete days that end on `lastDate`. */
export function buildCompleteDays(lastDate: string, dayCount: number) {
  return listDates({ from: addDays(lastDate, 1 - dayCount), to: lastDate }).map((date) => {
    const instant = `${date}T18:00:00Z`;
    return buildCreate('dayMarks', date, { date, physical: instant, mental: instant, financial: instant });
  });
}
