import { z } from 'zod';

export const countrySchema = z.enum(['MX', 'US']);
export type Country = z.infer<typeof countrySchema>;

export const currencySchema = z.enum(['MXN', 'USD']);
export type Currency = z.infer<typeof currencySchema>;

export const COUNTRY_CURRENCIES: Record<Country, Currency> = { MX: 'MXN', US: 'USD' };

// prettier-ignore
export const usStateSchema = z.enum([
  'AL', 'AK', 'AZ', 'AR', 'CA', 'CO', 'CT', 'DE', 'DC', 'FL', 'GA', 'HI', 'ID', 'IL', 'IN', 'IA', 'KS',
  'KY', 'LA', 'ME', 'MD', 'MA', 'MI', 'MN', 'MS', 'MO', 'MT', 'NE', 'NV', 'NH', 'NJ', 'NM', 'NY', 'NC',
  'ND', 'OH', 'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VT', 'VA', 'WA', 'WV', 'WI', 'WY',
]);
export type UsState = z.infer<typeof usStateSchema>;
