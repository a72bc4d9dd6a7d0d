import { addDays, getEpochDay, getMonthRange, type DateRange } from '../time/calendar';

const MAX_TICK_COUNT = 4;
const VALUE_STEPS = [0.5, 1, 2, 3, 5, 10, 20, 25, 50, 100];
const LARGEST_VALUE_STEP = 200;
const MONTH_STEPS = [1, 2, 3, 4, 6];
const MIN_DAYS_FOR_MONTH_TICKS = 70;
const DAYS_PER_MONTH = 30.5;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

export interface DateAxis {
  ticks: string[];
  precision: 'day' | 'month' | 'year';
}

/** Returns an axis that fits `values`, which must not be empty, with two to four round ticks. */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const [lowerBound, upperBound] = [Math.floor(Math.min(...values)), Math.ceil(Math.max(...values))];
  const padding = lowerBound === upperBound ? 1 : 0;
  const [min, max] = [lowerBound - padding, upperBound + padding];

  const step = VALUE_STEPS.find((candidate) => max - min < candidate * MAX_TICK_COUNT) ?? LARGEST_VALUE_STEP;
  const firstTick = Math.ceil(min / step) * step;
  const tickCount = Math.floor((max - firstTick) / step) + 1;
  return { min, max, ticks: Array.from({ length: tickCount }, (_, index) => firstTick + index * step) };
}

/** Lists the first days of every `monthStep`-th month in `range`, counting from January. */
function listMonthStarts({ from, to }: DateRange, monthStep: number): string[] {
  const dates: string[] = [];
  for (let date = `${from.slice(0, 4)}-01-01`; date <= to; date = getMonthRange(date, monthStep).from) {
    if (date >= from) dates.push(date);
  }
  return dates;
}

/** Returns about four ticks inside `range`: days, first days of months, or first days of years. */
export function buildDateAxis(range: DateRange): DateAxis {
  const dayCount = getEpochDay(range.to) - getEpochDay(range.from);
  if (dayCount < MIN_DAYS_FOR_MONTH_TICKS) {
    const ticks = Array.from({ length: MAX_TICK_COUNT }, (_, index) =>
      addDays(range.from, Math.round((dayCount * index) / (MAX_TICK_COUNT - 1))),
    );
    return { precision: 'day', ticks: [...new Set(ticks)] };
  }

  const minMonthStep = dayCount / DAYS_PER_MONTH / MAX_TICK_COUNT;
  const monthStep = MONTH_STEPS.find((step) => step >= minMonthStep);
  return monthStep === undefined
    ? { precision: 'year', ticks: listMonthStarts(range, Math.ceil(minMonthStep / 12) * 12) }
    : { precision: 'month', ticks: listMonthStarts(range, monthStep) };
}
