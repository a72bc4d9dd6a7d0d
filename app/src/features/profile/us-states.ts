import type { Locale } from '@triada/domain/i18n/locale';
import { usStateSchema, type UsState } from '@triada/domain/profile/country';
import type { Option } from '../../ui/option';

// prettier-ignore
const ENGLISH_NAMES: Record<UsState, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia', HI: 'Hawaii',
  ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas', KY: 'Kentucky', LA: 'Louisiana',
  ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi',
  MO: 'Missouri', MT: 'Montana', NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey',
  NM: 'New Mexico', NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma',
  OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota',
  TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington',
  WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
};

// prettier-ignore
const SPANISH_NAMES: Record<UsState, string> = {
  ...ENGLISH_NAMES,
  DC: 'Distrito de Columbia', HI: 'Hawái', LA: 'Luisiana', MS: 'Misisipi', MO: 'Misuri',
  NH: 'Nuevo Hampshire', NJ: 'Nueva Jersey', NM: 'Nuevo México', NY: 'Nueva York', NC: 'Carolina del Norte',
  ND: 'Dakota del Norte', OR: 'Oregón', PA: 'Pensilvania', SC: 'Carolina del Sur', SD: 'Dakota del Sur',
  WV: 'Virginia Occidental',
};

export function listStateOptions(locale: Locale): Option<UsState>[] {
  const names = locale === 'es' ? SPANISH_NAMES : ENGLISH_NAMES;
  return usStateSchema.options
    .map((value) => ({ value, label: names[value] }))
    .sort((left, right) => (left.label < right.label ? -1 : 1));
}
