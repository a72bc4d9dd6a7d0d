import type { MealUnit, PortionSize } from '../../units';

// Each list is separated by whitespace, in the form that `tokenizeText` gives. "_" joins the words of an idiom.

export const ARTICLE_WORDS = 'un una otro otra a an another';

// prettier-ignore
export const CARDINAL_WORDS: [value: number, words: string][] = [
  [1, 'uno one'], [2, 'dos two'], [3, 'tres three few several varios varias'], [4, 'cuatro four'],
  [5, 'cinco five'], [6, 'seis six'], [7, 'siete seven'], [8, 'ocho eight'], [9, 'nueve nine'],
  [10, 'diez ten'], [11, 'once eleven'], [12, 'doce twelve'], [13, 'trece thirteen'],
  [14, 'catorce fourteen'], [15, 'quince fifteen'], [16, 'dieciseis sixteen'], [17, 'diecisiete seventeen'],
  [18, 'dieciocho eighteen'], [19, 'diecinueve nineteen'], [20, 'veinte twenty'], [22, 'veintidos'],
  [23, 'veintitres'], [24, 'veinticuatro'], [25, 'veinticinco'], [30, 'treinta thirty'],
  [40, 'cuarenta forty'], [50, 'cincuenta fifty'], [60, 'sesenta sixty'], [70, 'setenta seventy'],
  [80, 'ochenta eighty'], [90, 'noventa ninety'], [100, 'cien ciento'], [200, 'doscientos'],
  [300, 'trescientos'], [400, 'cuatrocientos'], [500, 'quinientos'], [600, 'seiscientos'],
  [700, 'setecientos'], [800, 'ochocientos'], [900, 'novecientos'],
];

/** These multiply the number before them: "tres cuartos", "half a dozen". */
export const MULTIPLIER_WORDS: [value: number, words: string][] = [
  [1 / 8, 'octavo eighth'],
  [1 / 4, 'cuarto cuartos cuartito quarter quarters fourth fourths'],
  [1 / 3, 'tercio tercios third thirds'],
  [1 / 2, 'medio media mitad mitades half halves'],
  [2, 'par couple pair'],
  [12, 'docena docenas dozen'],
  [100, 'hundred'],
];

/** Plurals and diminutives are derived. `factor` scales the quantity. */
export const UNIT_WORDS: [unit: MealUnit | 'kcal', words: string, factor?: number][] = [
  ['kcal', 'kcal cal caloria calorie kilocaloria'],
  ['g', 'g gr grm gm gramo gram'],
  ['kg', 'kg kilo kilogramo kilogram'],
  ['oz', 'oz onza ounce'],
  ['lb', 'lb libra pound'],
  ['ml', 'ml cc mililitro milliliter millilitre'],
  ['l', 'l lt ltr litro liter litre'],
  ['flOz', 'floz fl_oz fluid_ounce onza_liquida onzas_liquida'],
  ['flOz', 'pint pinta tarro', 16],
  ['flOz', 'quart', 32],
  ['piece', 'pieza pza pz pedazo pedacito trozo cacho unidad diente piece pc pce link ear clove stalk count'],
  ['piece', 'rack', 12],
  ['slice', 'rebanada reb tajada rodaja gajo loncha lonja tira slice strip wedge rasher'],
  ['slice', 'sliver', 1 / 2],
  ['fillet', 'filete fillet filet'],
  ['serving', 'porcion racion racimo orden guarnicion serving portion helping order side stack'],
  ['plate', 'plato platillo plate plateful'],
  ['bowl', 'tazon bol cuenco bowl'],
  ['cup', 'taza tza tz jarro pocillo cup c mug'],

  ['ladle', 'cucharon ladle'],
  ['tbsp', 'cucharada cuchara cda cucharada_sopera cucharadas_sopera tablespoon tbsp tbs tbl tblsp'],
  ['tbsp', 'spoon spoonful dollop bite bocado mordida probada'],
  ['tbsp', 'chorro splash trago sorbo sip', 2],
  ['tsp', 'cucharadita cucharita cdita cdta teaspoon tsp pat drizzle sprinkle'],
  ['tsp', 'pizca pinch dash', 1 / 8],
  ['scoop', 'medida bola cacito scoop'],
  ['handful', 'puno punado handful handfull'],
  ['glass', 'vaso copa glass'],
  ['shot', 'caballito shot'],
  ['can', 'lata can tin'],
  ['bottle', 'botella bottle'],
  ['container', 'envase bote frasco container carton tub'],
  ['packet', 'paquete paq sobre caja packet pack package pouch sachet box sleeve'],
  ['bag', 'bolsa bag'],
];

/** A period may follow these in the middle of a sentence. */
export const ABBREVIATIONS = `
  g gr grs kg ml l lt lts cda cdas cdita cditas cdta cdtas pz pzs pza pzas tz tza tzas reb paq
  c fl oz lb lbs tbs tbsp tsp pc pcs sm med lg`;

export const SIZE_WORDS: Record<PortionSize, string> = {
  small: 'chico chiquito pequeno mini small little tiny sm',
  large: 'grande gran grandote enorme large big huge jumbo footlong lg',
};

/** These mean half of the usual serving. */
export const SMALL_AMOUNT_WORDS = `
  poco poca pocos pocas poquito poquita poquitos poquitas tantito tantita un_poco un_poquito
  bit a_bit a_little a_little_bit`;

/** A number is a time, a duration or a price when one of these precedes or follows it. */
export const NON_AMOUNT_PREFIXES = 'alas at by until before after';
export const NON_AMOUNT_SUFFIXES = `
  am pm h hr hrs hora horas min mins minutos km anos meses semanas dias veces vez pesos cm pulgada pulgadas
  oclock ish hour hours minute minutes mile miles years months weeks days times dollars inch inches`;
