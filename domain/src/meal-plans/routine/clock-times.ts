import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../day-minutes';

/** A time of day as written. */
export interface ClockTime {
  /** Minutes from midnight. Under 12 hours if `isAmbiguous`. */
  minutes: number;
  /** True if the text doesn't say which half of the day. */
  isAmbiguous: boolean;
  /** False for a bare number, which may be an amount. */
  isExplicit: boolean;
}

export const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

// prettier-ignore
const HOUR_WORDS: Record<string, number> = {
  una: 1, dos: 2, tres: 3, cuatro: 4, cinco: 5, sinco: 5, seis: 6, siete: 7, ocho: 8, nueve: 9, diez: 10, once: 11, doce: 12,
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12,
};

// Longer phrases come first, because the pattern tries them in order.
// prettier-ignore
const MINUTE_WORDS: Record<string, number> = {
  'cuarenta y cinco': 45, 'forty five': 45, 'forty-five': 45, 'tres cuartos': 45, veinticinco: 25, '1/2': 30,
  cinco: 5, diez: 10, cuarto: 15, quince: 15, veinte: 20, media: 30, treinta: 30, cuarenta: 40, cincuenta: 50,
  five: 5, ten: 10, quarter: 15, fifteen: 15, twenty: 20, half: 30, thirty: 30, forty: 40, fifty: 50,
};

const HOUR_WORD = Object.keys(HOUR_WORDS).join('|');
const MINUTE_WORD = Object.keys(MINUTE_WORDS).join('|');
const COUNTED_NOUN = `min\\w*|horas?|hours?|veces|vez|times|x|dias|days|anos|years|meses|months|semanas|weeks|km|miles?|oz|g|gr|kg|kilos|lbs?|cups?|tazas?|vasos?|k?cal\\w*ies|kcal`;

export const CLOCK_TIME_PATTERN = [
  '(?<prefix>(?:a ?las?|las|at|by|around|about|tipo) |[@~] ?)?',
  `(?:(?:al |a |un )?(?<offset>${MINUTE_WORD}|\\d\\d?(?! t)) (?:(?<before>pa(?:ra)? las?|to|till?)|past|after) )?`,
  '(?:(?<noon>noon|medio ?dia)|(?<midnight>midnight|media ?noche)|',
  `(?<hour>2[0-3]|[01]?\\d|${HOUR_WORD})`,
  `(?:(?<separator>[:.,;h ]|: | y | con | menos )?(?<minute>${MINUTE_WORD}|[0-5]\\d))?)`,
  // The start of a range counts, and takes the period of its end.
  `(?:(?: ?- ?| (?:o|or) )\\d\\d?(?::\\d\\d)?(?= ?[ap]m| de la))?`,
  '(?<suffix>[ -]?ish| oclock| ?hrs?| en punto)?',
  '(?: ?(?:(?<am>am|(?<=\\d)a|(?:de|d|en) la (?:manana|madrugada)|in the morning)',
  '|(?<pm>pm|(?<=\\d)p|(?:de|d) la tarde|del dia|in the (?:afternoon|evening))|(?<night>(?:de|d) la noche|at night)))?',
  `(?! ?(?:${COUNTED_NOUN})\\b)`,
].join('');

function parseMinutes(text = '0'): number {
  return MINUTE_WORDS[text] ?? Number(text);
}

/** Converts the named groups of a match of `CLOCK_TIME_PATTERN`. */
export function parseClockTime(groups: Record<string, string | undefined>): ClockTime {
  const {
    prefix,
    offset,
    before,
    noon,
    midnight,
    hour = '12',
    separator,
    minute,
    suffix,
    am,
    pm,
    night,
  } = groups;
  const hourNumber = HOUR_WORDS[hour] ?? Number(hour);
  const period = noon ?? midnight ?? am ?? pm ?? night;
  const isEvening = night !== undefined && hourNumber >= 5 && hourNumber < 12;
  const isAfternoon = hourNumber > 12 || isEvening || (noon ?? pm) !== undefined;
  const minutes =
    ((hourNumber % 12) + (isAfternoon ? 12 : 0)) * MINUTES_PER_HOUR +
    parseMinutes(minute) * (separator === ' menos ' ? -1 : 1) +
    parseMinutes(offset) * (before === undefined ? 1 : -1);

  return {
    minutes: (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    isAmbiguous: period === undefined && hourNumber <= 12 && !hour.startsWith('0'),
    isExplicit: separator === ':' || (prefix ?? offset ?? suffix ?? period) !== undefined,
  };
}
