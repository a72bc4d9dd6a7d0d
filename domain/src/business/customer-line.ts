import { foldText } from '../input/fold-text';
import { parseCents } from '../input/numbers';
import type { Country } from '../profile/country';
import { nameSchema } from '../profile/records';
import { parsePhone } from './phone';
import { MAX_AMOUNT_CENTS } from './records';

export interface ParsedCustomer {
  name: string;
  phone?: string;
  owedCents?: number;
}

export type LineError = 'name' | 'phone' | 'amount' | 'extraText' | 'severalNames' | 'conflictingAmount';

const COUNTRY_PREFIX = String.raw`(?:(?:\+|00)?(?:52[ -]?1?|1)|04[45]|01)[ -]?`;
const THREE_DIGIT_AREA_NUMBER = String.raw`\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{2}[ -]?\d{2}`;
const TWO_DIGIT_AREA_NUMBER = String.raw`(?:\(\d{2}\) ?|\d{2}[ .-])\d{2}(?:[ .-]?\d{2}){3}`;
const FOREIGN_NUMBER = String.raw`\+\d[\d ()-]{6,}\d`;

/** Spelling out the usual digit groups separates a phone from an amount that follows it after a space. */
const PHONE_PATTERN = new RegExp(
  String.raw`(?<![\d$])(?:(?:${COUNTRY_PREFIX})?(?:${THREE_DIGIT_AREA_NUMBER}|${TWO_DIGIT_AREA_NUMBER})|${FOREIGN_NUMBER})(?!\d)`,
);

/** From the first digit to the last, with any sign or parenthesis that would make the number negative. */
const NUMERIC_SPAN_PATTERN = /(?:(?<![\p{L}-])-|\()?(?:\$ ?-?)?\d(?:.*\d)?/u;
const INCOMPLETE_PHONE_PATTERN = /^\(?\d(?:[ ()-]*\d){6}/;
/** A number that tells namesakes apart, as in "Lupita depto 4". */
const NAME_WITH_NUMBER_PATTERN =
  /^(\D*\p{L}[ (]+)((?:#|(?:del|depto|dpto|local|casa|piso|lote|puesto|apt|unit|room)\.? #?)\d{1,4}\b\)?)(?![.,]\d{1,2}\b)/iu;
const SEVERAL_NAMES_PATTERN = /^[^,\d]*\p{L}(?:, ?\p{L}[^,\d]*){2,}$/u;
/** A check mark, a checked box or WhatsApp's strikethrough, any of which may mean "paid". */
const SETTLED_MARK_PATTERN = /[✓✔✅☑]|\[x\]|~.+~/iu;
const SPREADSHEET_ERROR_PATTERN = /#¡?[A-Z/0]+[!?]/;
const WORD_SEPARATOR_PATTERN = /[\s,;:|"=$*_/~]+/;

/** Words that label a phone or an amount, or stand for an empty cell. */
// prettier-ignore
const LABEL_WORDS = new Set([
  'tel', 'telefono', 'cel', 'celular', 'whatsapp', 'whats', 'phone', 'cell', 'mobile',
  'ya', 'falta', 'faltan', 'deve', 'still',
  'me', 'debe', 'deuda', 'adeudo', 'adeuda', 'saldo', 'resta', 'pendiente', 'owes', 'owed', 'balance', 'due',
  'peso', 'pesos', 'mxn', 'mx', 'mn', 'usd', 'us', 'dlls', 'dolares', 'dollars',
  'no', 'sin', 'nada', 'none', 'nothing',
]);

/** Beside one of these words, an amount may be a payment, a past debt or the seller's own debt. */
// prettier-ignore
export const PAYMENT_WORDS = new Set([
  'pago', 'pagos', 'pagado', 'pagada', 'abono', 'abonos', 'anticipo', 'liquido', 'liquidado', 'dio', 'favor',
  'debo', 'debia', 'paid', 'payment', 'deposit', 'credit', 'owe',
]);

// prettier-ignore
const NUMBER_WORD_PATTERN =
  /^(?:veinte|treinta|(?:cuar|cincu|ses|set|och|nov)enta|cien|ciento|\w+cientos|quinientos|mil|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand)$/;

function getWordKey(word: string): string {
  return foldText(word).replace(/[().]/g, '');
}

/** Lists the words of `text` that may belong to a name. */
function listWords(text: string): string[] {
  return text
    .replace(/\bn\/[ad]\b|\[x\]/gi, '')
    .split(WORD_SEPARATOR_PATTERN)
    .map((word) => word.replace(/^[.-]+|-+$|\.{2,}$/g, ''))
    .filter((word) => /\p{L}/u.test(word) && !LABEL_WORDS.has(getWordKey(word)));
}

/** Reads a name, an optional phone and an optional amount owed, in any order and with any separator. */
export function parseCustomerLine(
  line: string,
  country: Country,
): { customer: ParsedCustomer } | { error: LineError } {
  if (line.includes('@')) return { error: 'extraText' };
  if (SPREADSHEET_ERROR_PATTERN.test(line)) return { error: 'amount' };
  if (SEVERAL_NAMES_PATTERN.test(line) && line.split(',').every((cell) => listWords(cell).length > 0))
    return { error: 'severalNames' };

  const phoneText = PHONE_PATTERN.exec(line)?.[0];
  const phone = phoneText === undefined ? undefined : parsePhone(phoneText, country);
  const lineWithoutPhone = line.replace(PHONE_PATTERN, '\t-');
  const nameSuffix = NAME_WITH_NUMBER_PATTERN.exec(lineWithoutPhone)?.[2] ?? '';
  const remainder = lineWithoutPhone.replace(NAME_WITH_NUMBER_PATTERN, '$1');
  const amountText = NUMERIC_SPAN_PATTERN.exec(remainder)?.[0];
  if (phone === null || INCOMPLETE_PHONE_PATTERN.test(amountText ?? '')) return { error: 'phone' };

  const owedCents = amountText === undefined ? 0 : parseCents(amountText);
  // "200 300" is more likely two amounts than one with a space between its thousands.
  const hasSeveralAmounts = /\d\s\d+$/.test(amountText ?? '');
  if (owedCents === null || owedCents > MAX_AMOUNT_CENTS || hasSeveralAmounts) return { error: 'amount' };

  const [wordsBefore = [], wordsAfter = []] = remainder.split(NUMERIC_SPAN_PATTERN).map(listWords);
  const words = [...wordsBefore, ...wordsAfter];
  const nameWords = words.filter((word) => !PAYMENT_WORDS.has(getWordKey(word)));
  const mayBeSettled = nameWords.length < words.length || SETTLED_MARK_PATTERN.test(line);
  const hasAmountInWords = words.some((word) => NUMBER_WORD_PATTERN.test(getWordKey(word)));
  if ((owedCents > 0 && mayBeSettled) || hasAmountInWords) return { error: 'amount' };
  if (wordsBefore.length > 0 && wordsAfter.length > 0) return { error: 'extraText' };

  const name = nameSchema.safeParse([...nameWords, nameSuffix].join(' ')).data;
  if (name === undefined) return { error: 'name' };
  return { customer: { name, phone, owedCents: owedCents > 0 ? owedCents : undefined } };
}
