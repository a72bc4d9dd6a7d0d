interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

const MAX_NUMBER_LENGTH = 32;
const CURRENCY_PATTERN = /(?:mx|us)?\$|mxn|usd|m\.n\.|pesos?|d[oó]lar(?:es)?|dollars?/gi;

/** In priority order: "1,160" is a grouped integer in both es-MX and en-US, and "116,5" is a decimal. */
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:[,']\d{3})+)(?:\.(\d*))?$/,
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];

const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/;
const FRACTION_PATTERN = /^(?:(\d+)(?:[\s-]+|\s+(?:y|and)\s+))?(\d+)\s?[/⁄]\s?([1-9]\d*)$/i;

function splitDigits(text: string): DecimalDigits | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_NUMBER_LENGTH || !/\d/.test(trimmedText)) return null;

  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(trimmedText);
    if (match) {
      const [, integerText = '', fractionDigits = ''] = match;
      return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
    }
  }
  return null;
}

function parseFraction(text: string): number | null {
  // NFKD decomposes "½" into "1⁄2".
  const expandedText = text.replace(FRACTION_GLYPH_PATTERN, (glyph) => ` ${glyph.normalize('NFKD')}`).trim();
  if (expandedText.length > MAX_NUMBER_LENGTH) return null;
  const match = FRACTION_PATTERN.exec(expandedText);
  if (!match) return null;

  const [, wholePart = '0', numerator = '', denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // "341/2" is more likely "34 1/2" without its space than 170.5.
  const isAmbiguous = numerator.length > 1 && fraction > 1;
  return isAmbiguous ? null : Number(wholePart) + fraction;
}

/** Parses a non-negative number such as "34.5", "34,5", "34 1/2" or "34½". Returns null for any other text. */
export function parseNumber(text: string): number | null {
  const digits = splitDigits(text);
  return digits ? Number(`${digits.integerDigits}.${digits.fractionDigits}`) : parseFraction(text);
}

/**
 * Parses a non-negative amount of money into cents. Returns null for any other text, and for more than two
 * fraction digits, because "1.160" could mean 1,160.00 or 1.16.
 */
export function parseCents(text: string): number | null {
  const digits = splitDigits(text.replace(CURRENCY_PATTERN, ' '));
  if (!digits || digits.fractionDigits.length > 2) return null;

  const cents = Number(digits.integerDigits + digits.fractionDigits.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
