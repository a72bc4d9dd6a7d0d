// Each pattern matches folded text, and covers both languages because users mix them.

/** Matches any of `patterns` at the start of a word. */
function combinePatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(String.raw`\b(?:${patterns.map(({ source }) => source).join('|')})`);
}

export const SUPERLATIVE = /\b(mejor|mas|estrella|principal|favorit|best|top|most|biggest|highest|popular)/;
export const PERSON = /\b(client|quien|kien|compra|customer|who|buyer|buys)/;

export const PRODUCT = combinePatterns(
  /produ[ck]|articulo|vendid|(que|cual|mas) (se |me )?(vend[eo]|deja|piden|mueve|sale)/,
  /item|(best)?seller|selling|sells|what do i sell/,
);

export const DEBT = combinePatterns(
  /de[bv](e|en|er|iendo)\b|deud|adeud|cobr|fiad|credit|saldo|abon|atrasad|moros|en la calle/,
  /(sin|no( me)?( han?)?|faltan?( de| por)?) (pag|liquid)|pagos? pendiente/,
  /ow(e|es|ed|ing)\b|debt|unpaid|outstanding|balance|collect|(not|\w+n.?t) pa(id|y)/,
  /(needs?|has|have|yet) to pay|(late|behind on|pending|overdue) pay/,
);

export const REPURCHASE = combinePatterns(
  /aca[bv]|termin|recompr|(re)?surt|agot|volver a (compr|ped)|les? toca|les? queda poc|necesitan? (mas|produ)/,
  /quien le (puedo )?(vender|ofre[zc])/,
  /(r[ua]n\w*|almost|nearly) (out|low)|low on|re-?order|repurchase|re(fill|stock)|buy again|due\b|needs? more/,
);

export const INACTIVITY = combinePatterns(
  /inactiv|ausente|desaparec|callad|abandon|andan? perdid|dej\w+ de (usar|entrar|abrir)/,
  /(no( se)?( han?)?|sin) (entr|abr|abiert|us|conect|met)/,
  /quiet|silent|dropped o|disappear|stopped (us|open|logg)|(not|\w+n.?t) (been )?(open|us|logg|activ|checked in)/,
);

export const SALES = combinePatterns(
  /vend|[vb]enta|gan[aeo]|utilidad|ingreso|mes\b|cuanto llevo|(como|tal) (voy|vamos|va|me fue|me va)\b/,
  /sale|sold|sell|profit|earn|ma[kd]e\b|revenue|income|month|how( am i|( is|.?s) (my |the )?business)/,
);

export const ACTIONS = combinePatterns(
  /que (hago|hacer|(debo|puedo|tengo que) hacer)|pendientes|(escribo|llamo|hablo|marco)\b/,
  /empiezo|recomiendas|sugieres|consejo|urgent/,
  /should i (do|call|message|text|contact|focus|follow)|to ?do\b|priorit|i start|advice/,
);

export const LAST_MONTH = /\b(mes (pasado|anterior)|(last|previous) month)/;
export const THIS_MONTH = /\b(este mes|del mes|this month)/;
export const COMPARISON = /\b(compar|contra\b|vs\b|versus|against|than\b|que el mes)/;

/** Periods for which the app has no figure. Answering with this month's would mislead. */
export const OTHER_PERIOD = combinePatterns(
  /(hoy|ayer|semana|quincena|trimestre|ano|meses|today|yesterday|week|quarter|year|months|20\d\d)\b/,
  /(enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre)\b/,
  /(january|february|march|april|(in|for|of) may|june|july|august|september|october|november|december)\b/,
);

export const UNSUPPORTED = combinePatterns(
  // Forecasts, sales coaching, recruiting and worst-of rankings.
  /(voy a|(?<!le )puedo|podria|como) (ganar|vender)|ganare|vendere|proximo mes|reclut|peor|menos/,
  /(will|could|can) i (make|earn|sell)|next month|recruit|worst|least/,
  // Health advice: the most profitable product must never read as a remedy.
  /(producto|mejor|bueno|sirve) para|cura|enferm|diabet|adelgaz|de peso|(product|best|good) for|cure|weight/,
  // Tax, prices, cash received, the team and help with the app.
  /iva\b|impuesto|tax|cuesta|debo cobrar|(cuanto|he) cobr(e|ado)\b|equipo|team|suscrip|subscrip|plan\b/,
  /como (borro|elimino|agrego|anoto|registro|edito|cambio|cancelo)|how (do i|to)\b/,
);
