import type { DietFlag } from '../../../profile/records';

/** Matches `adjective` unless it describes one food, as in "vegan cheese" and "pizza vegetariana". */
function buildDietAdjective(adjective: string): string {
  return `(?<!(?:hamburguesa|queso|pizza|burrito|mayonesa|leche|proteina)s? |\\bni el )${adjective}(?! (?:cheese|burger|mayo|milk|protein|chili|pizza|burrito)), (?:im|am) ${adjective}`;
}

/** Words that set flags by themselves, in the notation of `CUE_WORDS`. */
export const DIET_WORDS: [words: string, flags: DietFlag[]][] = [
  [buildDietAdjective('(?:[vb]egan[oa]?s?|plant[ -]based|(?:a base de|basada en) plantas)'), ['vegan']],
  [buildDietAdjective('(?:ovo|lacto)*[vb]e[gj][ei]t[ae]r[ie]an[oa]?s?'), ['vegetarian']],
  [
    `meatless(?! mondays?), herbivor[eoa]s?, (?:im|am|are|were|soy|somos|went|been|pure|strict|strictly|fully|lacto|ovo) veg(?:gie|go|etas?)?,
    (?<!non[ -])veg(?:gie)? (?:since|desde|family|household|diet), eggetarian, lacto[ -]ovo, ovo[ -]lacto, jain, sattvic, vaishnava?, hare krishna`,
    ['vegetarian'],
  ],
  ['ital, wfpb, crudivegan[oa]s?, fruitarian, frugivor[eoa]s?, veganismo?', ['vegan']],
  ['pesc[aeio]\\w*arian[oa]?s?', ['pescatarian']],
  ['halal, haram, muslim, musulmana?', ['noPork']],
  ['[kc][oa]sher, kashrut, adventista?s?, jewish, soy judi[oa]', ['noPork', 'shellfish']],
  ['[csz]o?el+ia[cqk]\\w*, (?<!\\b(?:my|the|his|her|w|with) )gf', ['gluten']],
  [
    `e[mn][bv]ara[zs]ada, (?:de|mi|el) embarazo, encinta, gestacion\\w*, gestante, esperando (?:un )?bebe, trimestre,
    pregnan\\w+, pregg?o, preggers, expecting, trimester, gestational, weeks along`,
    ['pregnant'],
  ],
  [
    `amamant\\w+, lactando, lactancia, (?:doy|dando|dandole|dar|toma) (?:el )?(?:pecho|chichi|leche materna),
    breast[ -]?fe\\w+, nursing, i (?:still )?nurse, (?:exclusively|im|still) pumping, ebf`,
    ['breastfeeding'],
  ],
];
