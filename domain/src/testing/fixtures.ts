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
