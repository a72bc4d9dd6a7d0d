import type { BusinessSettings, Product } from '@triada/domain/business/records';

export const DEMO_SETTINGS: BusinessSettings = { country: 'MX', discountPct: 35, taxPct: 16 };

export const DEMO_PRODUCTS: Product[] = [
  { id: 'vanilla-shake', name: 'Batido de vainilla', listPriceCents: 100_000, daysSupply: 30 },
  { id: 'chocolate-shake', name: 'Batido de chocolate', listPriceCents: 100_000, daysSupply: 30 },
  { id: 'herbal-tea', name: 'Té de hierbas', listPriceCents: 55_000, daysSupply: 45 },
  { id: 'aloe-drink', name: 'Bebida de sábila', listPriceCents: 62_500, daysSupply: 30 },
  { id: 'protein-powder', name: 'Proteína en polvo', listPriceCents: 80_000, daysSupply: 40 },
  { id: 'apple-fibre', name: 'Fibra de manzana', listPriceCents: 47_500, daysSupply: 30 },
  { id: 'multivitamin', name: 'Multivitamínico', listPriceCents: 37_500, daysSupply: 60 },
].map((product) => ({ ...product, currency: 'MXN' }));

// prettier-ignore
const FIRST_NAMES = [
  'Adriana', 'Beatriz', 'Claudia', 'Diego', 'Elena', 'Fernanda', 'Gabriela', 'Héctor', 'Irma', 'Jorge',
  'Karla', 'Leticia', 'Maribel', 'Norma', 'Óscar', 'Patricia', 'Raúl', 'Silvia', 'Teresa', 'Verónica',
  'Ximena', 'Yolanda', 'Araceli',
];
// prettier-ignore
const LAST_NAMES = [
  'Aguilar', 'Vázquez', 'Cervantes', 'Domínguez', 'Espinoza', 'Salazar', 'Guzmán', 'Ibarra', 'Juárez',
  'Lozano', 'Montes', 'Núñez', 'Orozco', 'Pacheco', 'Quintero', 'Robles', 'Fuentes', 'Trejo', 'Urbina',
  'Barrera', 'Zamora', 'Carrillo', 'Rangel', 'Mejía', 'Solís',
];

/** The lists' lengths are coprime, so the first 575 names are distinct. */
export function getCustomerName(index: number): string {
  return [FIRST_NAMES[index % FIRST_NAMES.length], LAST_NAMES[index % LAST_NAMES.length]].join(' ');
}

/** No Mexican subscriber number starts with 0, so these reach nobody. */
export function getCustomerPhone(index: number): string {
  return `+52550100${String(index).padStart(4, '0')}`;
}
