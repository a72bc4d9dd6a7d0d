import { foldText } from '../input/fold-text';
import type { Country } from '../profile/country';
import { parseCustomerLine, type LineError, type ParsedCustomer } from './customer-line';

export const MAX_LIST_LINES = 1000;
const MAX_LINE_LENGTH = 200;
const MAX_TITLE_LINES = 4;

export type ListedLine = { lineNumber: number; text: string } & (
  | { status: 'new' | 'duplicate'; customer: ParsedCustomer }
  | { status: 'invalid'; error: LineError }
  /** A title, a header or a total. */
  | { status: 'ignored' }
);

// prettier-ignore
const COLUMN_WORDS = new Set([
  'nombre', 'nombres', 'apellido', 'apellidos', 'cliente', 'clienta', 'telefono', 'tel', 'celular', 'cel',
  'whatsapp', 'numero', 'debe', 'deuda', 'adeudo', 'saldo', 'monto', 'cantidad',
  'name', 'customer', 'client', 'phone', 'cell', 'mobile', 'number', 'owes', 'owed', 'balance', 'amount',
]);
const TITLE_PATTERN =
  /^(?:(?:lista|mis|my)\b|client[ea]?s\b|customers\b|(?:customer|client) list\b|deudores\b|sep=)|^\D*:$/;
const TOTAL_PATTERN = /^\W*(?:total|totales|subtotal|suma|grand total)\b/;

/** The prefix that WhatsApp gives each of several copied messages: "[8/1/27, 10:15] Lupita: ". */
const CHAT_PREFIX_PATTERN = /^\[[^\]]*\d:\d\d[^\]]*\][^:]*: /;
const BULLET_PATTERN = /^(?:[-*•·>]+|#?\d{1,4}(?:\.-?|\))(?!\d))\s*/;
const LEADING_NUMBER_PATTERN = /^"?(\d{1,4})[\s,;|"-]+(?=\p{L})/u;

function normalizeLine(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/ +/g, ' ')
    .trim()
    .replace(CHAT_PREFIX_PATTERN, '')
    .replace(BULLET_PATTERN, '');
}

function isHeader(line: string): boolean {
  const words = foldText(line).match(/[a-z]{3,}/g) ?? [];
  const columnWordCount = words.filter((word) => COLUMN_WORDS.has(word)).length;
  return !/\d/.test(line) && COLUMN_WORDS.has(words[0] ?? '') && columnWordCount > words.length / 2;
}

/** A bare leading number is a row number if it equals `position`, and an amount otherwise. */
function removeRowNumber(line: string, position: number): string {
  return line.replace(LEADING_NUMBER_PATTERN, (prefix, digits: string) =>
    Number(digits) === position ? '' : prefix,
  );
}

/** Two customers are the same person if their names match, unless they have different phones. */
class CustomerSet {
  private readonly phonesByName = new Map<string, Set<string | undefined>>();

  addCustomer({ name, phone }: ParsedCustomer): void {
    const phones = this.phonesByName.get(foldText(name)) ?? new Set();
    this.phonesByName.set(foldText(name), phones.add(phone));
  }

  hasCustomer({ name, phone }: ParsedCustomer): boolean {
    const phones = this.phonesByName.get(foldText(name));
    return phones !== undefined && (phone === undefined || phones.has(phone) || phones.has(undefined));
  }
}

/** Classifies each non-empty line of a pasted list. Returns null if the list exceeds the size limits. */
export function parseCustomerList(
  listText: string,
  country: Country,
  existingCustomers: readonly ParsedCustomer[],
): ListedLine[] | null {
  if (listText.length > MAX_LIST_LINES * MAX_LINE_LENGTH) return null;
  const lines = listText
    .split(/\r\n|[\n\r\u2028]/)
    .map((text, index) => ({ lineNumber: index + 1, text, content: normalizeLine(text) }))
    .filter(({ content }) => /[\p{L}\d]/u.test(content));
  if (lines.length > MAX_LIST_LINES) return null;

  const headerIndex = lines.slice(0, MAX_TITLE_LINES + 1).findIndex(({ content }) => isHeader(content));
  const knownCustomers = new CustomerSet();
  for (const customer of existingCustomers) knownCustomers.addCustomer(customer);
  let position = 0;

  return lines.map(({ content, ...source }, index): ListedLine => {
    if (content.length > MAX_LINE_LENGTH) return { ...source, status: 'invalid', error: 'extraText' };
    const isTitleOrTotal = [TITLE_PATTERN, TOTAL_PATTERN].some((pattern) => pattern.test(foldText(content)));
    if (index < headerIndex || isHeader(content) || isTitleOrTotal) return { ...source, status: 'ignored' };

    position += 1;
    const result = parseCustomerLine(removeRowNumber(content, position), country);
    if ('error' in result) return { ...source, status: 'invalid', ...result };
    if (knownCustomers.hasCustomer(result.customer)) return { ...source, status: 'duplicate', ...result };

    knownCustomers.addCustomer(result.customer);
    return { ...source, status: 'new', ...result };
  });
}
