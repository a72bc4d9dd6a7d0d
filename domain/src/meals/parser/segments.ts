import { minBy } from 'es-toolkit/array';
import type { LoggableFood } from '../loggable-food';
import { matchName, type MatchContext } from './match-name';
import { findDiminutiveBase } from './spelling';
import { buildTerm, hasRole, isSignificantTerm, type Term } from './terms';

/** Consecutive words that name one food, or that match none. */
export interface Segment {
  words: Term[];
  food?: LoggableFood;
  /** True if the food is only the closest one to the words. */
  isApproximate: boolean;
}

interface Segmentation {
  segments: Segment[];
  cost: number;
}

const MAX_SEGMENT_WORD_COUNT = 7;
const COSTS = { food: 1, skippedModifier: 0.45, unknownWord: 3.2, reducedDiminutive: 0.25 };

function skipWord(
  { segments, cost }: Segmentation,
  word: Term,
  previousWord: Term | undefined,
): Segmentation {
  const isModifier = hasRole(word, 'modifier');
  const newCost = cost + (isModifier ? COSTS.skippedModifier : COSTS.unknownWord);
  const last = segments.at(-1);
  if (last && !last.food && last.words.at(-1) === previousWord)
    return { segments: [...segments.slice(0, -1), { ...last, words: [...last.words, word] }], cost: newCost };
  return {
    segments: isModifier ? segments : [...segments, { words: [word], isApproximate: false }],
    cost: newCost,
  };
}

/** Dynamic programming over `words`: entry `n` is the minimum-cost segmentation of the first `n` words. */
function findMinCostSegmentation(words: readonly Term[], context: MatchContext): Segmentation {
  const countNouns = (terms: readonly Term[]): number =>
    terms.filter((term) => hasRole(term, 'content')).length;
  const nounCount = countNouns(words);
  let optimum: Segmentation = { segments: [], cost: 0 };
  const prefixes = [optimum];

  for (const [index, word] of words.entries()) {
    optimum = skipWord(optimum, word, words[index - 1]);
    for (
      let startIndex = Math.max(index + 1 - MAX_SEGMENT_WORD_COUNT, 0);
      startIndex <= index;
      startIndex += 1
    ) {
      const prefix = prefixes[startIndex];
      const segmentWords = words.slice(startIndex, index + 1);
      const match = matchName(
        segmentWords,
        context,
        !context.isFreeText && countNouns(segmentWords) === nounCount,
      );
      if (!prefix || !match) continue;

      const cost = prefix.cost + COSTS.food + match.cost;
      const segment = { words: segmentWords, food: match.food, isApproximate: !match.isComplete };
      if (cost < optimum.cost) optimum = { segments: [...prefix.segments, segment], cost };
    }
    prefixes.push(optimum);
  }
  return optimum;
}

/** Splits a phrase into the fewest foods that explain its words: "eggs turkey bacon toast" has three. */
export function splitSegments(terms: readonly Term[], context: MatchContext): Segment[] {
  const words = terms.filter(isSignificantTerm);
  const candidates = [findMinCostSegmentation(words, context)];

  // "Taquitos" is a dish of its own, but "taquitos al pastor" are tacos.
  const baseWords = words.map((word) => {
    const text = hasRole(word, 'content') ? findDiminutiveBase(word.text, context.index) : undefined;
    return text === undefined ? word : { ...buildTerm({ ...word, text }), meaning: word.meaning };
  });
  if (baseWords.some((word, index) => word !== words[index])) {
    const { segments, cost } = findMinCostSegmentation(baseWords, context);
    candidates.push({ segments, cost: cost + COSTS.reducedDiminutive });
  }
  return minBy(candidates, (candidate) => candidate.cost)?.segments ?? [];
}
