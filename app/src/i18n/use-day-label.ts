import { addDays } from '@triada/domain/time/calendar';
import { useToday } from '../time/clock';
import { commonStrings } from './common-strings';
import { useFormatters } from './formatters';
import { useStrings } from './strings';

/** Returns a function that labels a date as "Today", "Yesterday", "Jan 7" or, in another year, "Jan 7, 2026". */
export function useDayLabel(): (date: string) => string {
  const today = useToday();
  const t = useStrings(commonStrings);
  const { formatDate } = useFormatters();

  return (date) => {
    if (date === today) return t('today');
    if (date === addDays(today, -1)) return t('yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  };
}
