import type { SeededRandom } from '../random';
import type { Persona } from './personas';

/** One past day on which a persona used the app. */
export interface HistoryDay {
  persona: Persona;
  date: string;
  /** Zero-based position among the persona's active days. */
  dayIndex: number;
  /** From 0 on the first day of the history to 1 on the last. */
  progress: number;
  random: SeededRandom;
  /** Converts an `HH:mm` time of this day, in the persona's zone, to an ISO instant. */
  getInstantAt: (time: string) => string;
}
