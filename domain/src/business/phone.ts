import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Country } from '../profile/country';

/** Contact apps wrap a copied number in invisible direction marks. */
const FORMATTING_PATTERN = /[\s().\p{Pd}\p{Cf}]/gu;

/** Mexico dropped these dialling prefixes in 2019, but address books and WhatsApp still show them. */
const LEGACY_INTERNATIONAL_PREFIX = /^(?:\+|00)?521?(?=\d{10}$)/;
const LEGACY_NATIONAL_PREFIX = /^(?:04[45]|01)(?=\d{10}$)/;

/** Parses a phone number into E.164, or returns null. A number with no country code belongs to `country`. */
export function parsePhone(text: string, country: Country): string | null {
  const compactText = text
    .replace(FORMATTING_PATTERN, '')
    .replace(LEGACY_INTERNATIONAL_PREFIX, '+52')
    .replace(LEGACY_NATIONAL_PREFIX, '+52');
  const phone = parsePhoneNumberFromString(compactText, { defaultCountry: country, extract: false });
  return phone?.isPossible() ? phone.number : null;
}

/** Formats an E.164 number with its country code, which `parsePhone` reads back in any country. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
