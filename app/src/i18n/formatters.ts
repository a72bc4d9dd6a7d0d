import { LANGUAGE_TAGS, type Locale } from '@triada/domain/i18n/locale';
import type { Currency } from '@triada/domain/profile/country';
import { memoize } from 'es-toolkit/function';
import { useLocale } from './strings';

const DATE_STYLES = {
  /** Thursday, January 7 */
  weekdayAndDate: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 7 */
  long: { month: 'long', day: 'numeric' },
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 7, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** Formats a `YYYY-MM-DD` date, independently of the device's time zone. */
  formatDate: (date: string, style: DateStyle) => string;
  /** Formats an `HH:mm` time. */
  formatTime: (time: string) => string;
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** Both currencies use "$". Pass `currencyLabel` where amounts in the two could be confused. */
  formatMoney: (cents: number, currencyLabel?: Currency) => string;
}

export const getFormatters = memoize((locale: Locale): Formatters => {
  const languageTag = LANGUAGE_TAGS[locale];
  // Where a locale defaults to 24 hours, Hermes on Android would format 00:30 as 24:30.
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  return {
    formatDate: (date, style) => getDateFormat(DATE_STYLES[style]).format(new Date(date)),
    formatTime: (time) => getDateFormat(timeOptions).format(new Date(`2000-01-01T${time}:00Z`)),
    formatNumber: (value, maxDecimalCount = 0) => getNumberFormat(maxDecimalCount).format(value),
    formatMoney(cents, currencyLabel) {
      const amount = `${cents < 0 ? '−' : ''}$${moneyFormat.format(Math.abs(cents) / 100)}`;
      return currencyLabel ? `${amount} ${currencyLabel}` : amount;
    },
  };
});

export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
