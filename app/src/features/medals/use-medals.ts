import { listMedals, type Medal } from '@triada/domain/medals/medals';
import { useMemo } from 'react';
import { useRecords } from '../../sync/record-queries';
import { useHabitDay } from '../habits/use-habit-day';

/** Every medal, earned or locked. Returns undefined during the first load. */
export function useMedals(): Medal[] | undefined {
  const day = useHabitDay();
  const awards = useRecords('medalAward');
  return useMemo(
    () => day && awards && listMedals({ completeDates: day.completeDates, awards }, day.today),
    [day, awards],
  );
}
