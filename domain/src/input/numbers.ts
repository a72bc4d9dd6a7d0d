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

/** Parses a non-negative number with either decimal separator. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const digits = splitDigits(text);
  return digits && Number(`${digits.integerDigits}.${digits.fractionDigits}`);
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
