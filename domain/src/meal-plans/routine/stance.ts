import type { FoodCue } from './cues';

/**
 * What the user says of a food, weakest first. `omits` leaves it out of one dish or meal, and `allows` is a
 * stated exception. An `unclear` food may be eaten or refused. A food with no stance is eaten.
 */
export const STANCES = ['allows', 'unclear', 'omits', 'avoids', 'allergic'] as const;
export type Stance = (typeof STANCES)[number];
export type Stances = ReadonlyMap<FoodCue, Stance>;

export function isRefused(food: FoodCue, stances: Stances): boolean {
  return (stances.get(food) ?? 'allows') !== 'allows';
}
