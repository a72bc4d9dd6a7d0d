import { COUNTRY_CURRENCIES, type Currency } from '@triada/domain/profile/country';
import { useFormatters } from '../../../i18n/formatters';
import { useProfile } from '../../profile/profile-context';

export function useHomeCurrency(): Currency {
  return COUNTRY_CURRENCIES[useProfile().country];
}

/** Returns a formatter that names the currency unless it is that of the user's country. */
export function useAmountFormatter(): (cents: number, currency: Currency) => string {
  const { formatMoney } = useFormatters();
  const homeCurrency = useHomeCurrency();
  return (cents, currency) => formatMoney(cents, currency === homeCurrency ? undefined : currency);
}
