import { CUSTOMER_PLACEHOLDER, type AdvisorAnswer } from '@triada/domain/advisor/contract';
import { foldText } from '@triada/domain/input/fold-text';

// Each pattern matches folded text, and covers both languages because users mix them.
const SUPERLATIVE = /\b(mejor|mas|estrella|principal|best|top|most|biggest|popular)/;
const PRODUCT =
  /\b(produ[ck]|articulo|vendid|item|seller|selling|sells|(que|cual) (se )?vend[eo]|mas (se )?vend[eo]|what do i sell)/;
const PERSON = /\b(client|quien|kien|compra|customer|who|buyer|buys)/;
const DEBT =
  /\b(de[bv](e|en|iendo)\b|deud|adeud|cobr|fiad|credit|saldo|abon|(sin|no( me)?( han?)?|falta( de| por)?) pag|ow(e|es|ed|ing)\b|debt|unpaid|outstanding|balance|collect|(not|\w+n.?t) paid)/;
const REPURCHASE =
  /\b(aca[bv]|termin|recompr|resurt|agot|(volver a|toca) compr|r[ua]n\w* (out|low)|re-?order|repurchase|refill|buy again|due\b)/;
const INACTIVITY =
  /\b(inactiv|ausente|desaparec|callad|abandon|dej\w+ de (usar|entrar|abrir)|(no( han?)?|sin) (entr|abr|abiert|us)|quiet|silent|stopped (us|open)|(not|\w+n.?t) (been )?(open|us|logg|activ))/;
const SALES =
  /\b(vend|[vb]enta|gan[aeo]|utilidad|ingreso|mes\b|como (voy|vamos|va|me fue|me va)\b|sale|sold|sell|profit|earn|ma[kd]e\b|revenue|income|month|how (am i|is business))/;
const ACTIONS =
  /\b(que (hago|hacer|(debo|puedo|tengo que) hacer)|pendientes|(le )?(escribo|llamo|hablo)\b|should i (do|call|message|text|contact)|to ?do\b|priorit)/;

const LAST_MONTH = /\b(mes (pasado|anterior)|(last|previous) month)/;
const THIS_MONTH = /\b(este mes|del mes|this month)/;
const COMPARISON = /\b(compar|contra\b|vs\b|versus|against|than\b|que el mes)/;

/** Periods for which the app has no figure. Answering with this month's would mislead. */
const OTHER_PERIOD =
  /\b(hoy|ayer|semana|quincena|trimestre|ano|meses|enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre|today|yesterday|week|quarter|year|months|january|february|march|april|may|june|july|august|september|october|november|december|20\d\d)\b/;

/** Forecasts, sales coaching, recruiting and worst-of rankings, none of which the advisor gives. */
const UNSUPPORTED =
  /\b((voy a|puedo|podria|como) (ganar|vender)|ganare|vendere|proximo mes|reclut|peor|menos|(will|could|can|how do) i (make|earn|sell)|next month|recruit|worst|least)/;

const TOPIC_RULES: [AdvisorAnswer['topic'], RegExp[]][] = [
  ['debts', [DEBT]],
  ['repurchases', [REPURCHASE]],
  ['inactive', [INACTIVITY]],
  ['actions', [ACTIONS]],
  ['bestProduct', [SUPERLATIVE, PRODUCT]],
  ['bestCustomer', [SUPERLATIVE, PERSON]],
  ['sales', [SALES]],
];

function findPeriod(text: string): AdvisorAnswer['period'] {
  if (!LAST_MONTH.test(text)) return THIS_MONTH.test(text) ? 'thisMonth' : undefined;
  return COMPARISON.test(text) || THIS_MONTH.test(text.replace(LAST_MONTH, '')) ? 'thisMonth' : 'lastMonth';
}

export function classifyQuestion(question: string): AdvisorAnswer {
  if (question.includes(CUSTOMER_PLACEHOLDER)) return { topic: 'customer' };

  const text = foldText(question);
  const [topic] = TOPIC_RULES.find(([, patterns]) => patterns.every((pattern) => pattern.test(text))) ?? [];
  if (!topic || UNSUPPORTED.test(text) || (topic === 'sales' && OTHER_PERIOD.test(text)))
    return { topic: 'unknown' };
  return { topic, period: findPeriod(text) };
}
