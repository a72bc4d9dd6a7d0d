import { takeWhile } from 'es-toolkit/array';
import { MINUTES_PER_HOUR } from '../day-minutes';
import { HALF_DAY_MINUTES, type ClockTime } from './clock-times';
import { getCuesFrom } from './cue-ranges';
import { isFoodCue, isKind, type Cue, type CueKind } from './cues';

const MAX_GAP_CUE_COUNT = 6;
const SATURDAY_INDEX = 5;
/** An unqualified wake time before this hour is in the afternoon. */
const EARLIEST_WAKE_HOUR = { day: 3, nightShift: 10 };

function findTimeAfter(cues: readonly Cue[], index: number): ClockTime | undefined {
  const gap = takeWhile(
    getCuesFrom(cues, index + 1),
    (cue) =>
      isKind(cue, 'word', 'eating', 'contrast', 'neutral', 'workdays', 'comma', 'with', 'alarm') ||
      (cue.kind === 'meal' && /manana|morning/.test(cue.text)),
  );
  const cue = cues[index + 1 + gap.length];
  if (cue?.kind !== 'time' || gap.length > MAX_GAP_CUE_COUNT) return undefined;
  const isAmount =
    !cue.clockTime.isExplicit && gap.length > 0 && isKind(cues[index + 2 + gap.length], 'food', 'word');
  return isAmount ? undefined : cue.clockTime;
}

/** Finds the time of the verb at `index`: "me levanto a las 6", "6:45 wakeup". */
function findVerbTime(cues: readonly Cue[], index: number): ClockTime | undefined {
  const timeIndex =
    isKind(cues[index - 1], 'word') || cues[index - 1]?.text === ' - ' ? index - 2 : index - 1;
  const previousCue = cues[timeIndex];
  const timeBefore = previousCue?.kind === 'time' ? previousCue.clockTime : undefined;
  const startsClause = timeIndex === 0 || isKind(cues[timeIndex - 1], 'sentenceEnd', 'comma', 'and');
  return (startsClause ? timeBefore : undefined) ?? findTimeAfter(cues, index) ?? timeBefore;
}

function isAboutWeekend(cues: readonly Cue[], index: number): boolean {
  const isWeekend = (cue: Cue | undefined): boolean =>
    cue?.kind === 'occasional' && (cue.dayIndex ?? 0) >= SATURDAY_INDEX;
  return (
    isWeekend(cues[index - 1]) || (isWeekend(cues[index + 2]) && !isKind(cues[index + 3], 'time', 'food'))
  );
}

function findTimeOf(cues: readonly Cue[], kind: CueKind): ClockTime | undefined {
  return cues
    .map((cue, index) =>
      cue.kind === kind && !isAboutWeekend(cues, index) ? findVerbTime(cues, index) : undefined,
    )
    .find((time) => time !== undefined);
}

/** Finds a morning time that precedes the meals and belongs to no other event: "Baker, 4:30 every day. Coffee…". */
function findOpeningTime(cues: readonly Cue[]): ClockTime | undefined {
  const index = cues.findIndex(
    (cue, cueIndex) =>
      cue.kind === 'time' &&
      (cue.clockTime.isExplicit ||
        (/^\d{3,4}$/.test(cue.text) && isKind(cues[cueIndex + 1], 'comma', 'sentenceEnd'))),
  );
  const cue = cues[index];
  if (cue?.kind !== 'time') return undefined;

  const hour = cue.clockTime.minutes / MINUTES_PER_HOUR;
  const isOtherEvent =
    isKind(cues[index - 1], 'activity') ||
    [cues[index - 1], cues[index + 1]].some((neighbor) =>
      isKind(neighbor, 'food', 'eating', 'meal', 'sleep'),
    );
  const precedesMeals =
    cues.slice(index).filter(isFoodCue).length > cues.slice(0, index).filter(isFoodCue).length;
  return hour > EARLIEST_WAKE_HOUR.day && hour < 12 && precedesMeals && !isOtherEvent
    ? cue.clockTime
    : undefined;
}

export function hasNightShift(cues: readonly Cue[]): boolean {
  const bedtime = findTimeOf(cues, 'sleep');
  const sleepsByDay =
    bedtime?.isAmbiguous === false &&
    bedtime.minutes >= 6 * MINUTES_PER_HOUR &&
    bedtime.minutes <= HALF_DAY_MINUTES;
  return sleepsByDay || cues.some((cue) => cue.kind === 'nightShift');
}

/** Returns the wake time of a working day, in minutes from midnight. */
export function findWakeMinutes(cues: readonly Cue[], isNightShift: boolean): number | undefined {
  const mentionsWaking = cues.some((cue) => cue.kind === 'wake');
  const time =
    findTimeOf(cues, 'wake') ??
    findTimeOf(cues, 'alarm') ??
    (mentionsWaking ? findTimeOf(cues, 'workdays') : undefined) ??
    findOpeningTime(cues);
  if (!time) return undefined;

  const earliestMinutes = EARLIEST_WAKE_HOUR[isNightShift ? 'nightShift' : 'day'] * MINUTES_PER_HOUR;
  return time.isAmbiguous && time.minutes < earliestMinutes ? time.minutes + HALF_DAY_MINUTES : time.minutes;
}
