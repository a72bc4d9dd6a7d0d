import { foldText } from '../input/fold-text';
import type { Country } from '../profile/country';
import { isHeader, selectCustomerCells } from './customer-columns';
import { parseCustomerLine, type LineError, type ParsedCustomer } from './customer-line';

export const MAX_LIST_LINES = 1000;
const MAX_LINE_LENGTH = 200;
const MAX_TITLE_LINES = 4;
/** Deleted rows leave gaps in a list's numbering. */
const MAX_ROW_NUMBER_STEP = 4;

export type ListedLine = { lineNumber: number; text: string } & (
  | { status: 'new' | 'duplicate'; customer: ParsedCustomer }
  | { status: 'invalid'; error: LineError }
  /** A title, a header or a total. */
  | { status: 'ignored' }
);

const TITLE_PATTERN =
  /^\W*(?:lista\b|(?:mis |my )?(?:client[ea]?s|customers|deudor[ae]s|(?:customer|client) list)\b|sep=)|^\D*:$/;
const SECTION_PATTERN =
  /^\W*(?:(?:l[ao]s que )?(?:me )?deben|pendientes|por cobrar|cobranza|fiados|who owes)\b\D*$/;
/** A month that is also a given name needs a year. */
const MONTH_PATTERN =
  /^\W*(?:enero|febrero|marzo|mayo|junio|agosto|(?:septiem|octu|noviem|diciem)bre|january|february|march|july|(?:septem|octo|novem|decem)ber|(?:abril|julio|april|may|june|august)(?=.*\d))(?: (?:del? )?20[23]\d)?\W*$/;
const TOTAL_PATTERN = /^\W*(?:total|totales|subtotal|suma|grand total)\b/;

const IGNORED_PATTERNS = [TITLE_PATTERN, SECTION_PATTERN, MONTH_PATTERN, TOTAL_PATTERN];
/** WhatsApp's prefix of a copied or an exported message: "[8/1/27, 10:15] Ana: " or "8/1/27, 10:15 - Ana: ". */
const CHAT_PREFIX_PATTERN = /^(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/]+,? \d+:\d\d[^:-]* - )[^:]*: /;
const BULLET_PATTERN = /^(?:[-*•·>]+|(?:\d\ufe0f?\u20e3)+|#?\d{1,4}(?:\.-?|\))(?!\d))\s*/;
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

/** A bare leading number is an amount, unless it is 1 or next in sequence to that of an adjacent line. */
function hasRowNumber(lines: readonly { content: string }[], index: number): boolean {
  const getLeadingNumber = (offset: number): number =>
    Number(LEADING_NUMBER_PATTERN.exec(lines[index + offset]?.content ?? '')?.[1]);
  const steps = [getLeadingNumber(0) - getLeadingNumber(-1), getLeadingNumber(1) - getLeadingNumber(0)];
  return getLeadingNumber(0) === 1 || steps.some((step) => step >= 1 && step <= MAX_ROW_NUMBER_STEP);
}

/** Two customers are the same person if their names match, unless they have different phones. */
class CustomerSet {
  private readonly customersByName = new Map<string, ParsedCustomer[]>();

  addCustomer(customer: ParsedCustomer): void {
    const key = foldText(customer.name);
    this.customersByName.set(key, [...(this.customersByName.get(key) ?? []), customer]);
  }

  findCustomer({ name, phone }: ParsedCustomer): ParsedCustomer | undefined {
    return this.customersByName
      .get(foldText(name))
      ?.find((other) => phone === undefined || other.phone === undefined || other.phone === phone);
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
  const header = lines[headerIndex]?.text ?? '';

  return lines.map(({ content, ...source }, index): ListedLine => {
    if (content.length > MAX_LINE_LENGTH) return { ...source, status: 'invalid', error: 'extraText' };
    const isTitleOrTotal = IGNORED_PATTERNS.some((pattern) => pattern.test(foldText(content)));
    if (index < headerIndex || isHeader(content) || isTitleOrTotal) return { ...source, status: 'ignored' };

    const cells = selectCustomerCells(source.text, header);
    if (cells === null) return { ...source, status: 'invalid', error: 'extraText' };
    const line = normalizeLine(cells);
    const result = parseCustomerLine(
      hasRowNumber(lines, index) ? line.replace(LEADING_NUMBER_PATTERN, '') : line,
      country,
    );
    if ('error' in result) return { ...source, status: 'invalid', ...result };

    const knownCustomer = knownCustomers.findCustomer(result.customer);
    if (!knownCustomer) {
      knownCustomers.addCustomer(result.customer);
      return { ...source, status: 'new', ...result };
    }
    // Skipping a repeated name with another amount would lose that debt.
    const { owedCents = knownCustomer.owedCents } = result.customer;
    return owedCents === knownCustomer.owedCents
      ? { ...source, status: 'duplicate', ...result }
      : { ...source, status: 'invalid', error: 'conflictingAmount' };
  });
}

/** Returns the text of the invalid lines, under the header that explains their columns. Empty if there are none. */
export function formatInvalidLines(lines: readonly ListedLine[]): string {
  if (!lines.some(({ status }) => status === 'invalid')) return '';
  return lines
    .filter(({ status, text }) => status === 'invalid' || isHeader(normalizeLine(text)))
    .map(({ text }) => text)
    .join('\n');
}
