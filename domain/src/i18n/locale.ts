import { z } from 'zod';
import brand from './brand.json' with { type: 'json' };

/** Kept in JSON, because Expo's config loader can't import TypeScript from another workspace. */
export const APP_NAME = brand.appName;

export const localeSchema = z.enum(['es', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export type Localized<Value = string> = Record<Locale, Value>;

/** Language tags for `Intl`. The bare tag `es` would format 11,160.5 as 11.160,5. */
export const LANGUAGE_TAGS: Localized = { es: 'es-MX', en: 'en-US' };
