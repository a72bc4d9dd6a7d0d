import { COUNTRY_CURRENCIES, type Currency } from '@triada/domain/profile/country';
import { useFormatters } from '../../i18n/formatters';
import { useBusinessCountry } from './queries';

/** Returns a formatter that names the currency only if it isn't the one that the business sells in. */
export function useAmountFormat(): (cents: number, currency: Currency) => string {
  const { formatMoney } = useFormatters();
  const businessCurrency = COUNTRY_CURRENCIES[useBusinessCountry()];
  return (cents, currency) => formatMoney(cents, currency === businessCurrency ? undefined : currency);
}
