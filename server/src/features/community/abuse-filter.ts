import { foldText } from '@triada/domain/input/fold-text';
import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  type EnglishProfaneWord,
} from 'obscenity';

/** The library's patterns for these match innocent text: "artesanal", "cumplí", "frijol negro", "rapel", "Kike". */
// prettier-ignore
const AMBIGUOUS_ENGLISH_WORDS: EnglishProfaneWord[] = [
  'abo', 'anal', 'anus', 'arse', 'ass', 'bestiality', 'cum', 'dick', 'fag', 'kike', 'negro', 'rape', 'retard',
  'scat', 'semen', 'sex',
];

/** In the library's syntax, `|` is a word boundary and `[s]` is optional. Only "rr" and "ss" may be doubled. */
// prettier-ignore
const ADDED_PATTERNS = [
  // Mexican Spanish. Words whose usual meaning is innocent, such as "chile", "huevos" and "concha", are absent.
  '|puta[s]|', '|puto[s]|', '|putit', '|putiza', 'hijoeputa', 'hijodeputa', '|pendej', '|verga[s]|',
  '|chingad', '|chingate', '|chingar|', '|chinga[s] tu', '|chinga[s] a tu', '|chingue[n] a su', '|chingue[n] su',
  '|culer', '|culo[s]|', '|mierda', '|cabrona[s]|', '|cabrones|', '|eres un cabron', '|ojete[s]|',
  '|maricon', '|marica[s]|', '|joto[s]|', '|machorra', '|sudaca', '|mamahuevo', '|naco[s]|', '|naca[s]|',
  '|idiota[s]|', '|imbecil', '|estupida[s]|', '|estupido[s]|', '|malparid', '|zorra[s]|', '|piruja',
  '|retrasado mental', '|retrasada mental', '|pinche[s] gord', '|pinche[s] viej', '|pinche[s] indi',
  '|pinche[s] negr', '|pinche[s] perra', '|maldita perra', '|eres una perra', '|eres una cerda', '|eres un cerdo',
  '|gorda asquerosa', '|gordo asqueroso', '|das asco', '|muerete|', '|matate|', '|suicidate|', '|te voy a matar',
  // English: unambiguous forms of the words excluded above, and harassment.
  '|asshole', '|arsehole', '|dumbass', '|fatass', '|fat ass|', '|dickhead', '|fag[s]|', '|fagot[s]|',
  '|retard[s]|', '|retarded|', '|rape you', '|kil yourself', '|kys|', '|fat pig|', '|fat cow|', '|idiot[s]|',
];

/** The leetspeak transformer would read "717" or a closing "!" as letters. */
const NUMBER_OR_SEPARATOR_PATTERN = /\b\d+\b|!+(?![a-z])|[()\s]/g;

const libraryMatcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: EnglishProfaneWord }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) =>
      AMBIGUOUS_ENGLISH_WORDS.some((word) => word === metadata?.originalWord),
    )
    .addPhrase((phrase) => phrase.addWhitelistedTerm('shiitake'))
    .build(),
  ...englishRecommendedTransformers,
});

const addedMatcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(ADDED_PATTERNS.map(parseRawPattern)),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    collapseDuplicatesTransformer({ customThresholds: new Map(Object.entries({ r: 2, s: 2 })) }),
  ],
});

/** Detects insults, slurs and obscenity in Spanish and English, whichever language the author's app is in. */
export function isAbusiveText(text: string): boolean {
  const words = foldText(text).split(NUMBER_OR_SEPARATOR_PATTERN).filter(Boolean).join(' ');
  return libraryMatcher.hasMatch(words) || addedMatcher.hasMatch(words);
}
