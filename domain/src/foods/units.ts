import type { Locale, Localized } from '../i18n/locale';

const UNIT_LABELS = {
  piece: { es: ['pieza', 'piezas'], en: ['piece', 'pieces'] },
  small: { es: ['pieza chica', 'piezas chicas'], en: ['small', 'small'] },
  large: { es: ['pieza grande', 'piezas grandes'], en: ['large', 'large'] },
  slice: { es: ['rebanada', 'rebanadas'], en: ['slice', 'slices'] },
  fillet: { es: ['filete', 'filetes'], en: ['fillet', 'fillets'] },
  serving: { es: ['porción', 'porciones'], en: ['serving', 'servings'] },
  plate: { es: ['plato', 'platos'], en: ['plate', 'plates'] },
  bowl: { es: ['tazón', 'tazones'], en: ['bowl', 'bowls'] },
  cup: { es: ['taza', 'tazas'], en: ['cup', 'cups'] },
  ladle: { es: ['cucharón', 'cucharones'], en: ['ladle', 'ladles'] },
  tbsp: { es: ['cucharada', 'cucharadas'], en: ['tbsp', 'tbsp'] },
  tsp: { es: ['cucharadita', 'cucharaditas'], en: ['tsp', 'tsp'] },
  scoop: { es: ['medida', 'medidas'], en: ['scoop', 'scoops'] },
  handful: { es: ['puño', 'puños'], en: ['handful', 'handfuls'] },
  glass: { es: ['vaso', 'vasos'], en: ['glass', 'glasses'] },
  shot: { es: ['caballito', 'caballitos'], en: ['shot', 'shots'] },
  can: { es: ['lata', 'latas'], en: ['can', 'cans'] },
  bottle: { es: ['botella', 'botellas'], en: ['bottle', 'bottles'] },
  container: { es: ['envase', 'envases'], en: ['container', 'containers'] },
  packet: { es: ['paquete', 'paquetes'], en: ['packet', 'packets'] },
  bag: { es: ['bolsa', 'bolsas'], en: ['bag', 'bags'] },
} as const satisfies Record<string, Localized<readonly [singular: string, plural: string]>>;

/** A household unit, whose weight depends on the food. */
export type FoodUnit = keyof typeof UNIT_LABELS;

export const FOOD_UNITS = Object.keys(UNIT_LABELS) as FoodUnit[];

export function getUnitLabel(unit: FoodUnit, quantity: number, locale: Locale): string {
  const [singular, plural] = UNIT_LABELS[unit][locale];
  return quantity > 1 ? plural : singular;
}
