import { chunk } from 'es-toolkit/array';
import { getMonthRange, getWeekRange, listDates } from '../time/calendar';

/** Lays out the month of `date` in rows from Monday to Sunday. A cell outside the month is null. */
export function buildMonthGrid(date: string): (string | null)[][] {
  const { from, to } = getMonthRange(date);
  const gridDates = listDates({ from: getWeekRange(from).from, to: getWeekRange(to).to });
  const cells = gridDates.map((gridDate) => (gridDate >= from && gridDate <= to ? gridDate : null));
  return chunk(cells, 7);
}
