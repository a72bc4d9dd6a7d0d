import type { Role } from '@triada/domain/accounts/account';
import type { Diet, Profile } from '@triada/domain/profile/records';

/** A fictional demo account. */
export interface Persona {
  email: string;
  profile: Profile;
  diet: Diet;
  startWeightKg: number;
  endWeightKg: number;
  historyDayCount: number;
  currentStreak: number;
}

export type PersonaRole = Exclude<Role, 'moderator'>;

export const MODERATOR_EMAIL = 'moderator@triada.example';

export const PERSONAS: Record<PersonaRole, Persona> = {
  member: {
    email: 'member@triada.example',
    profile: {
      name: 'Dan Walker',
      locale: 'en',
      country: 'US',
      usState: 'TX',
      timeZone: 'America/Chicago',
      units: 'us',
      sex: 'male',
      birthYear: 1991,
      heightCm: 180,
      goal: 'lose',
      activityLevel: 3,
      wakeTime: '06:00',
      routineText:
        'Up at 6. Oatmeal, eggs and coffee for breakfast, a turkey sandwich for lunch, and chicken with rice and broccoli for dinner.',
      moneyGoal: 'Build a three-month emergency fund',
    },
    diet: {},
    startWeightKg: 86.5,
    endWeightKg: 81.8,
    historyDayCount: 150,
    currentStreak: 34,
  },
  client: {
    email: 'client@triada.example',
    profile: {
      name: 'Rosa Medina',
      locale: 'es',
      country: 'MX',
      timeZone: 'America/Mexico_City',
      units: 'metric',
      sex: 'female',
      birthYear: 1974,
      heightCm: 158,
      goal: 'lose',
      activityLevel: 2,
      wakeTime: '06:30',
      routineText:
        'Me levanto a las 6:30, desayuno huevo con nopales y tortillas, como caldo de pollo con arroz y ceno frijoles.',
      moneyGoal: 'Juntar para visitar a mi hija en diciembre',
    },
    diet: { lactose: true },
    startWeightKg: 74,
    endWeightKg: 70.6,
    historyDayCount: 95,
    currentStreak: 12,
  },
  ambassador: {
    email: 'ambassador@triada.example',
    profile: {
      name: 'Lupita Herrera',
      locale: 'es',
      country: 'MX',
      timeZone: 'America/Mexico_City',
      units: 'metric',
      sex: 'female',
      birthYear: 1983,
      heightCm: 163,
      goal: 'maintain',
      activityLevel: 3,
      wakeTime: '05:45',
      routineText:
        'Me levanto 5:45. Desayuno avena con plátano, como pollo con verduras y tortillas, y ceno quesadillas.',
      moneyGoal: 'Terminar de pagar la tarjeta',
    },
    diet: {},
    startWeightKg: 64,
    endWeightKg: 63.2,
    historyDayCount: 180,
    currentStreak: 21,
  },
};
