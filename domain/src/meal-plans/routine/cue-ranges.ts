import { MAX_ROUTINE_LENGTH } from '../../profile/records';
import type { Cue } from './cues';

/**
 * Bounds each scan from a cue, so that reading takes linear time. A food and its separator are two cues and at
 * least four characters, so the bound truncates no list in a valid routine.
 */
const MAX_SCAN_CUE_COUNT = MAX_ROUTINE_LENGTH / 2;

/** Returns at most `MAX_SCAN_CUE_COUNT` cues, from `startIndex` inclusive. */
export function getCuesFrom(cues: readonly Cue[], startIndex: number): Cue[] {
  return cues.slice(startIndex, startIndex + MAX_SCAN_CUE_COUNT);
}

/** Returns at most `MAX_SCAN_CUE_COUNT` cues, up to `endIndex` exclusive. */
export function getCuesBefore(cues: readonly Cue[], endIndex: number): Cue[] {
  return cues.slice(Math.max(0, endIndex - MAX_SCAN_CUE_COUNT), endIndex);
}

/** Returns the index of the first cue that starts at or after the text `offset`, by binary search. */
export function findCueIndex(cues: readonly Cue[], offset: number): number {
  let lowIndex = 0;
  let highIndex = cues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((cues[middleIndex]?.start ?? offset) < offset) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
