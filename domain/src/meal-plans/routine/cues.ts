import { sortBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { foldText } from '../../input/fold-text';
import { splitWordList } from '../../meals/parser/lexicon';
import type { FoodMention } from '../../meals/parser/mentions';
import type { TextSpan } from '../../meals/parser/tokenize';
import type { DietFlag } from '../../profile/records';
import { CLOCK_TIME_PATTERN, parseClockTime, type ClockTime } from './clock-times';
import { CUE_WORDS, TRANSPARENT_WORDS } from './words/cue-words';
import { DIET_WORDS } from './words/diet-words';
import { FOOD_CATEGORIES, type FoodCategory } from './words/food-categories';
import { MEAL_WORDS, OCCASIONAL_WORDS, type MealMarker } from './words/meal-words';
import { ROUTINE_PHRASES, UNKNOWN_PHRASES } from './words/routine-words';

type PlainKind = keyof typeof CUE_WORDS | 'sentenceEnd' | 'comma';

type CueMeaning =
  | { kind: PlainKind }
  | { kind: 'food'; mention?: FoodMention; category?: FoodCategory; isDietName?: boolean }
  | { kind: 'word'; isRoutinePhrase?: boolean }
  | { kind: 'diet'; flags: DietFlag[] }
  | { kind: 'time'; clockTime: ClockTime }
  | { kind: 'occasional'; dayIndex?: number }
  | ({ kind: 'meal' } & MealMarker);

/** A word or phrase of a routine, with its meaning. */
export type Cue = TextSpan & { text: string } & CueMeaning;
export type CueKind = Cue['kind'];
export type FoodCue = Extract<Cue, { kind: 'food' }>;

const PUNCTUATION_PATTERNS: [RegExp, PlainKind][] = [
  // "También al kiwi" continues the list of the sentence before it.
  [
    /[.\n] ?(?:y |and )?(?:tambien|also|same (?:with|for)|igual con|(?<=y )al?|(?<=and )to)\b|[,()—]| - /g,
    'comma',
  ],
  [/[!?;\n]+|\.+(?!\d)|(?<!\d)\./g, 'sentenceEnd'],
  [/🤮|🤢|👎|❌|🚫|⛔|🛑|🙅|💀|☠|🚑|🏥|💩|🚽|😖|😫|😭|😬|😷|🤧|🥴|:\(|\b0\/10/g, 'complaint'],
  [/[+&]/g, 'and'],
  [/(?<!\b[wc])\//g, 'or'],
];

function compilePattern(source: string): RegExp {
  return new RegExp(`(?<![a-z\\d])(?:${source})(?:(?![a-z\\d])|(?<=:))`, 'g');
}

/** Compiles each entry by itself, so that the longest match wins whatever their order. */
export function compileWords(words: string): RegExp[] {
  return words.split(/,\s+/).map(compilePattern);
}

export function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => text.search(pattern) !== -1);
}

const getVocabulary = once(() => {
  const entries: (readonly [string, CueMeaning])[] = [
    ...Object.entries(CUE_WORDS).map(([kind, words]) => [words, { kind: kind as PlainKind }] as const),
    [UNKNOWN_PHRASES, { kind: 'word' }],
    [ROUTINE_PHRASES, { kind: 'word', isRoutinePhrase: true }],
    ...DIET_WORDS.map(([words, flags]) => [words, { kind: 'diet', flags }] as const),
    ...MEAL_WORDS.map(([words, position, meals]) => [words, { kind: 'meal', position, meals }] as const),
    ...OCCASIONAL_WORDS.map(([words, dayIndex]) => [words, { kind: 'occasional', dayIndex }] as const),
    ...FOOD_CATEGORIES.map((category) => [category.words, { kind: 'food', category }] as const),
    ...FOOD_CATEGORIES.flatMap((category) =>
      category.dietWords ? [[category.dietWords, { kind: 'food', category, isDietName: true }] as const] : [],
    ),
  ];
  return {
    patterns: [
      ...PUNCTUATION_PATTERNS.map(([pattern, kind]) => ({ pattern, meaning: { kind } })),
      ...entries.flatMap(([words, meaning]) => compileWords(words).map((pattern) => ({ pattern, meaning }))),
    ],
    clockTimePattern: compilePattern(CLOCK_TIME_PATTERN),
    transparentWords: new Set(splitWordList(TRANSPARENT_WORDS)),
  };
});

/** Folds `text`, and rewrites a list under a heading as one sentence. Cue offsets refer to the result. */
export function normalizeRoutine(text: string): string {
  return foldText(text)
    .replace(/['’´`]/g, '')
    .replace(/(?<![a-z])([ap])\. ?m\b\.?/g, '$1m')
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n[ •*-]*/g, '\n')
    .replace(/^([a-z]+(?: [a-z]+){0,3}) [-–—] /gm, '$1: ')
    .replace(/:(?:\n[^\n:]+(?=\n|$))+/g, (list) => `: ${list.slice(2).replaceAll('\n', ', ')}`)
    .replace(/\bentre (?:las )?([\d:]+) y (?:las )?/g, 'a las $1 o ');
}

export function isKind(cue: Cue | undefined, ...kinds: CueKind[]): boolean {
  return cue !== undefined && kinds.includes(cue.kind);
}

export function isFoodCue(cue: Cue | undefined): cue is FoodCue {
  return cue?.kind === 'food';
}

/** True for a plain word, and for a homograph of a cue: "tried it once" (Spanish for 11), "ended up". */
export function isFillerCue(cue: Cue): boolean {
  return cue.kind === 'word' || ['once', 'one', 'una', 'up'].includes(cue.text);
}

function getSpan(match: RegExpExecArray): TextSpan & { text: string } {
  return { text: match[0], start: match.index, end: match.index + match[0].length };
}

/** Splits normalized text into cues that don't overlap. It needs no food table, so its only foods are categories. */
export function scanCues(text: string): Cue[] {
  const { patterns, clockTimePattern, transparentWords } = getVocabulary();
  const candidates: Cue[] = [];
  for (const match of text.matchAll(clockTimePattern))
    candidates.push({ ...getSpan(match), kind: 'time', clockTime: parseClockTime(match.groups ?? {}) });
  for (const { pattern, meaning } of patterns)
    for (const match of text.matchAll(pattern)) candidates.push({ ...getSpan(match), ...meaning });
  for (const match of text.matchAll(/[a-z]+/g))
    if (!transparentWords.has(match[0])) candidates.push({ ...getSpan(match), kind: 'word' });

  const cues: Cue[] = [];
  for (const cue of sortBy(candidates, ['start', ({ end }) => -end]))
    if (cue.start >= (cues.at(-1)?.end ?? 0)) cues.push(cue);
  return cues;
}
