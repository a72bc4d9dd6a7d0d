import { getLocalDate } from '@triada/domain/time/calendar';
import { useFormatters } from '../../i18n/formatters';
import { useDeviceTime } from '../../time/clock';

/** Returns a function that formats the date of an instant, in the device's time zone. */
export function useInstantFormatter(): (instant: Date | string | number) => string {
  const { formatDate } = useFormatters();
  const timeZone = useDeviceTime((time) => time.timeZone);
  return (instant) => formatDate(getLocalDate(new Date(instant), timeZone), 'withYear');
}
