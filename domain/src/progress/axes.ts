import { addDays, getEpochDay, getMonthRange, type DateRange } from '../time/calendar';

const MAX_TICK_COUNT = 4;
const VALUE_STEPS = [0.5, 1, 2, 3, 5, 10, 15, 20, 30, 50, 100, 200];
const LARGEST_VALUE_STEP = 500;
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

/** Returns two to four round ticks that enclose `values`, which must not be empty. */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const countIntervals = (step: number): number => Math.ceil(maxValue / step) - Math.floor(minValue / step);
  const step =
    VALUE_STEPS.find((candidate) => countIntervals(candidate) < MAX_TICK_COUNT) ?? LARGEST_VALUE_STEP;

  // A constant series that lies on a tick gets one more tick on each side.
  const padding = countIntervals(step) === 0 ? step : 0;
  const min = Math.floor(minValue / step) * step - padding;
  const max = Math.ceil(maxValue / step) * step + padding;
  return {
    min,
    max,
    ticks: Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step),
  };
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
