import { isStandardUnit, type MealUnit, type PortionSize } from '../units';
import { hasRole, type Term } from './terms';

/** An amount as the text states it. Any part may be missing. */
export interface Amount {
  quantity?: number;
  unit?: MealUnit;
  size?: PortionSize;
  kcal?: number;
  /** "Un poco", "a bit". */
  isSmall?: boolean;
}

interface ReadResult<Value> {
  value: Value;
  /** The index of the first term that was not consumed. */
  nextIndex: number;
}

const RANGE_WORDS = new Set(['-', '–', 'o', 'u', 'or', 'to']);

/** Reads adjacent number words: "tres cuartos", "half of a", "1 1/2", "two hundred fifty". */
function readNumberWords(terms: readonly Term[], startIndex: number): ReadResult<number> | undefined {
  const first = terms[startIndex]?.meaning;
  if (first?.role !== 'number') return undefined;

  let { value } = first;
  let nextIndex = startIndex + 1;
  for (;;) {
    const index = value < 1 && hasRole(terms[nextIndex], 'of') ? nextIndex + 1 : nextIndex;
    const next = terms[index]?.meaning;
    if (next?.role !== 'number') break;

    const followsArticle = first.form === 'article' && index === startIndex + 1;
    if (next.form === 'multiplier' || followsArticle || (next.form === 'article' && value < 1))
      value *= next.value;
    else if (next.value < 1 && Number.isInteger(value)) value += next.value;
    else if (next.form === 'cardinal' && value >= 20 && next.value < value) value += next.value;
    else break;
    nextIndex = index + 1;
  }
  return { value, nextIndex };
}

/** Also reads numbers with a word between their parts: "dos y media", "treinta y dos", "2 o 3". */
function readNumber(terms: readonly Term[], startIndex: number): ReadResult<number> | undefined {
  const first = readNumberWords(terms, startIndex);
  const joiner = first && terms[first.nextIndex];
  const second = first && readNumberWords(terms, first.nextIndex + 1);
  if (!first || !joiner || !second) return first;

  const isSpelledTens =
    first.value >= 20 && second.value < first.value && /^\D/.test(terms[startIndex]?.text ?? '');
  const isSum = (hasRole(joiner, 'and') || joiner.text === '-') && (second.value < 1 || isSpelledTens);
  if (isSum) return { value: first.value + second.value, nextIndex: second.nextIndex };

  const isRange = RANGE_WORDS.has(joiner.text) && second.value > first.value;
  return isRange ? { value: (first.value + second.value) / 2, nextIndex: second.nextIndex } : first;
}

/** Reads the fraction of "taza y media de arroz", but not that of "1 taza y medio aguacate". */
function readTrailingFraction(terms: readonly Term[], startIndex: number): ReadResult<number> {
  const fraction = hasRole(terms[startIndex], 'and') ? readNumberWords(terms, startIndex + 1) : undefined;
  const isTrailing = fraction && fraction.value < 1 && !hasRole(terms[fraction.nextIndex], 'content', 'unit');
  return isTrailing ? fraction : { value: 0, nextIndex: startIndex };
}

export function findSize(terms: readonly Term[]): PortionSize | undefined {
  return terms.flatMap(({ meaning }) => (meaning.role === 'modifier' && meaning.size ? meaning.size : []))[0];
}

/** Every word of an idiom shares one meaning object. */
function skipIdiom(terms: readonly Term[], startIndex: number): number {
  let index = startIndex + 1;
  while (terms[index] && terms[index]?.meaning === terms[startIndex]?.meaning) index += 1;
  return index;
}

/** Skips the size of "vaso grande". That of "1 cup small shrimp" describes the food. */
function skipSizeOfUnit(terms: readonly Term[], index: number): number {
  const isSize = findSize(terms.slice(index, index + 1)) !== undefined;
  return isSize && !hasRole(terms[index + 1], 'content', 'modifier') ? index + 1 : index;
}

/** Reads a number, a unit or both: "2", "vaso", "un cuarto de taza", "a big bowl". */
function readMeasure(terms: readonly Term[], startIndex: number): ReadResult<Amount> | undefined {
  const number = readNumber(terms, startIndex);
  let unitIndex = number?.nextIndex ?? startIndex;
  while (hasRole(terms[unitIndex], 'modifier') || (number && hasRole(terms[unitIndex], 'of'))) unitIndex += 1;

  const meaning = terms[unitIndex]?.meaning;
  if (meaning?.role !== 'unit')
    return number && { value: { quantity: number.value }, nextIndex: number.nextIndex };

  const { unit, factor } = meaning;
  const unitEndIndex = skipSizeOfUnit(terms, skipIdiom(terms, unitIndex));
  const { value: fraction, nextIndex } = readTrailingFraction(terms, unitEndIndex);
  if (unit === 'kcal') return { value: { kcal: number?.value }, nextIndex };

  const hasQuantity = number !== undefined || fraction > 0 || factor !== 1;
  const quantity = hasQuantity ? ((number?.value ?? 1) + fraction) * factor : undefined;
  return { value: { quantity, unit, size: findSize(terms.slice(startIndex, unitEndIndex)) }, nextIndex };
}

export function isWeightOrVolume({ unit }: Amount): boolean {
  return unit !== undefined && isStandardUnit(unit);
}

/** Combines a count with the weight of each: "two 6 oz steaks" is 12 oz. */
export function multiplyAmounts(count: Amount, each: Amount): Amount {
  return { quantity: (count.quantity ?? 1) * (each.quantity ?? 1), unit: each.unit };
}

/** Reads the amount that starts at `startIndex`, if there is one. */
export function readAmount(terms: readonly Term[], startIndex: number): ReadResult<Amount> | undefined {
  if (hasRole(terms[startIndex], 'smallAmount'))
    return { value: { isSmall: true }, nextIndex: skipIdiom(terms, startIndex) };

  const first = readMeasure(terms, startIndex);
  if (!first) return undefined;
  const second = readMeasure(
    terms,
    hasRole(terms[first.nextIndex], 'of') ? first.nextIndex + 1 : first.nextIndex,
  );
  if (!second) return first;

  // "Un vaso de 250 ml"
  if (!isWeightOrVolume(first.value) && isWeightOrVolume(second.value))
    return { value: multiplyAmounts(first.value, second.value), nextIndex: second.nextIndex };
  // "12 oz can"
  const isContainer = isWeightOrVolume(first.value) && second.value.quantity === undefined;
  return isContainer ? { value: first.value, nextIndex: second.nextIndex } : first;
}
