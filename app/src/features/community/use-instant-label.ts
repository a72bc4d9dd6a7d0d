import { getLocalDateTime } from '@triada/domain/time/calendar';
import { useFormatters } from '../../i18n/formatters';
import { useDayLabel } from '../../i18n/use-day-label';
import { useDeviceTime } from '../../time/clock';

/** Labels an instant in the device's time zone, as in "Yesterday, 7:30 PM". */
export function useInstantLabel(instant: string): string {
  const getDayLabel = useDayLabel();
  const { formatTime } = useFormatters();
  const timeZone = useDeviceTime((deviceTime) => deviceTime.timeZone);
  const { date, time } = getLocalDateTime(new Date(instant), timeZone);
  return `${getDayLabel(date)}, ${formatTime(time)}`;
}
