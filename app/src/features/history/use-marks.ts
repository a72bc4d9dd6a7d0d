import type { DayMarks } from '@triada/domain/habits/records';
import type { DateRange } from '@triada/domain/time/calendar';
import { useRecords } from '../../sync/record-queries';

/** Filters the marks that the streak already keeps loaded, so that paging needs no query. */
export function useMarks({ from, to }: DateRange): DayMarks[] {
  return useRecords('dayMarks')?.filter(({ date }) => date >= from && date <= to) ?? [];
}
