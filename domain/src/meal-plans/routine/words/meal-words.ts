import type { MealName } from '../../plan-shape';

export interface MealMarker {
  /** The first that no other marker of the text claims applies. An "almuerzo" before a "comida" is breakfast. */
  meals: [MealName, ...MealName[]];
  /** Where the marker usually stands relative to its foods. A verb always precedes them. */
  position: 'verb' | 'before' | 'after';
}

/** In the notation of `CUE_WORDS`. */
export const MEAL_WORDS: [words: string, position: MealMarker['position'], meals: MealMarker['meals']][] = [
  ['de[sz]a(?:y|ll)un(?:o|amos|ar|e), (?<!\\bl[oa]s? )desayuna', 'verb', ['breakfast']],
  ['almuer[zs]o, (?<!\\bl[oa]s? )almuerza, almor[zs](?:amos|ar)', 'verb', ['lunch', 'breakfast']],
  ['[cs]en(?:o|amos|ar)', 'verb', ['dinner']],
  ['meriendo, merendar', 'verb', ['dinner', 'snack']],
  ['(?:de|en el|para el|para) desayun(?:o|ar), (?:en|por|x) las? mananas?', 'before', ['breakfast']],
  ['br[ea]+kfa?st, bfast, brekkie, mornings?, b(?=:)', 'before', ['breakfast']],
  [
    '(?:de|la|mi) comida(?! (?:rapida|china|chatarra|picante|frita)), comida(?= ?[:\\d]| a las), (?<=[\\n.;\\x2c] ?)comida',
    'before',
    ['lunch'],
  ],
  ['(?:hora de|para|(?<=[\\n.;\\x2cy] ?)de) comer, lunch(?:time| break)?, l(?=:)', 'before', ['lunch']],
  ['(?:de|en el|para el) almuerzo, brunch', 'before', ['lunch', 'breakfast']],
  ['(?:en|por|x) las? tardes?, (?:de|el|mi) lonche, midday', 'before', ['lunch', 'snack']],
  ['cenas?, din+ers?, supper, d(?=:)', 'before', ['dinner']],
  ['(?:en|por|x) las? noches?, merienda, evenings?', 'before', ['dinner', 'snack']],
  [
    'colacion(?:es)?, snacks?, de botana, tentempie, entre comidas, a media (?:manana|tarde), antes de dormir',
    'before',
    ['snack'],
  ],
  [
    '(?:for|at) (?:br[ea]+kfa?st|bfast|brekkie), (?:in the|every|each|most) (?:mornings?|am), first thing',
    'after',
    ['breakfast'],
  ],
  ['(?:for|at) lunch(?:time)?', 'after', ['lunch']],
  ['(?:for|at) (?:din+er|supper)', 'after', ['dinner']],
  ['at night, (?:every|most) nights?, in the evenings?', 'after', ['dinner', 'snack']],
  [
    '(?:for|as) (?:an? |my )?(?:snacks?|dessert), before bed, between meals, (?:in the |mid[ -]?)?afternoons?, mid[ -]?morning',
    'after',
    ['snack'],
  ],
];

/** Words for a food that is eaten about once a week, with the day's index from Monday where they name one. */
export const OCCASIONAL_WORDS: [words: string, dayIndex?: number][] = [
  [
    'a ?veces, de vez en cuando, rara vez, una vez (?:a la|por) semana, sometimes, occasional\\w*, once (?:a week|in a while)',
  ],
  ['lunes, mondays?', 0],
  ['martes, tuesdays?', 1],
  ['miercoles, wednesdays?', 2],
  ['jueves, thursdays?', 3],
  ['viernes, fridays?', 4],
  ['sabados?, saturdays?, fin(?:es)? de semana, findes?, weekends?, days off', 5],
  ['domingos?, sundays?', 6],
];
