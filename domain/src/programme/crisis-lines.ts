import type { Localized } from '../i18n/locale';
import type { Country } from '../profile/country';

/** The same in both countries. */
export const EMERGENCY_NUMBER = '911';

export const CRISIS_LINES: Record<Country, { name: Localized; number: string; acceptsText: boolean }> = {
  MX: {
    name: { en: 'Línea de la Vida', es: 'Línea de la Vida' },
    number: '800 911 2000',
    acceptsText: false,
  },
  US: {
    name: { en: '988 Suicide & Crisis Lifeline', es: 'Línea 988 de Prevención del Suicidio y Crisis' },
    number: '988',
    acceptsText: true,
  },
};
