import { buildMark } from '@triada/domain/habits/marks';
import { COUNTRY_CURRENCIES } from '@triada/domain/profile/country';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { HistoryDay } from './history-day';

const JOURNAL_TEXTS = [
  {
    en: 'I left the phone in the kitchen and finished in half the time.',
    es: 'Dejé el celular en la cocina y acabé en la mitad del tiempo.',
  },
  {
    en: 'A long day. A short walk after dinner cleared my head.',
    es: 'Día pesado. Salir a caminar después de cenar me despejó.',
  },
  {
    en: 'I keep putting off the same call. Tomorrow at ten.',
    es: 'Sigo posponiendo la misma llamada. Mañana a las diez.',
  },
  {
    en: 'I was more patient today, and I think sleep had a lot to do with it.',
    es: 'Hoy tuve más paciencia, y creo que fue por dormir bien.',
  },
];

const EXPENSE_NOTES = [
  { en: 'Groceries', es: 'Mandado' },
  { en: 'Gas', es: 'Pasajes' },
  { en: 'Lunch out', es: 'Comida corrida' },
  { en: 'Pharmacy', es: 'Farmacia' },
];

const ACTION_NOTES = [
  {
    en: 'Fixed costs: rent 1,150, car 320, phone 55, power about 90.',
    es: 'Fijos: renta 4,500, luz 380, gas 520, celular 200.',
  },
  {
    en: 'Move 40 to savings on payday, before anything else.',
    es: 'Apartar 300 en cuanto caiga la quincena.',
  },
  {
    en: 'Lunches out add up the most. I will pack two a week.',
    es: 'Lo que más se me va es en antojos. Voy a llevar fruta.',
  },
];

const ACTION_NOTE_INTERVAL_DAYS = 5;

function buildActionNote({ persona, date, dayIndex, random }: HistoryDay): Change {
  const text = random.pickItem(ACTION_NOTES)[persona.profile.locale];
  return buildCreate('actionNote', random.nextUuid(), { date, programmeDay: dayIndex + 1, text });
}

function buildSavingsTarget({ persona: { profile } }: HistoryDay): Change {
  const currency = COUNTRY_CURRENCIES[profile.country];
  return buildCreate('savingsTarget', currency, {
    currency,
    amountCents: currency === 'MXN' ? 1_200_000 : 450_000,
  });
}

function buildMoneyEntry({ persona: { profile }, date, random }: HistoryDay): Change {
  const isSaving = random.nextBoolean(0.25);
  return buildCreate('moneyEntry', random.nextUuid(), {
    date,
    kind: isSaving ? 'saving' : 'expense',
    amountCents: random.nextInteger(8, 45) * (profile.country === 'MX' ? 1000 : 150),
    currency: COUNTRY_CURRENCIES[profile.country],
    note: isSaving ? '' : random.pickItem(EXPENSE_NOTES)[profile.locale],
  });
}

export function buildProgrammeChanges(day: HistoryDay): Change[] {
  const { persona, date, dayIndex, random, getInstantAt } = day;
  const text = random.pickItem(JOURNAL_TEXTS)[persona.profile.locale];
  return [
    buildCreate('journalEntry', random.nextUuid(), { date, programmeDay: dayIndex + 1, text }),
    buildMark('mental', { date, instant: getInstantAt('20:30') }),
    buildMark('financial', { date, instant: getInstantAt('20:40') }),
    ...(random.nextBoolean(0.6) ? [buildMoneyEntry(day)] : []),
    ...(dayIndex % ACTION_NOTE_INTERVAL_DAYS === 0 ? [buildActionNote(day)] : []),
    ...(dayIndex === 0 ? [buildSavingsTarget(day)] : []),
  ];
}
