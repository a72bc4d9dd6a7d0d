import { randomUUID } from 'node:crypto';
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

function buildMoneyEntry({ persona: { profile }, date, random }: HistoryDay): Change {
  const isSaving = random.nextBoolean(0.25);
  return buildCreate('moneyEntry', randomUUID(), {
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
    buildCreate('journalEntry', randomUUID(), { date, programmeDay: dayIndex + 1, text }),
    buildMark('mental', { date, instant: getInstantAt('20:30') }),
    buildMark('financial', { date, instant: getInstantAt('20:40') }),
    ...(random.nextBoolean(0.6) ? [buildMoneyEntry(day)] : []),
  ];
}
