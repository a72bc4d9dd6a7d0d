// Each pattern matches the output of `redactQuestion`, so its words must be in that vocabulary.
// Each covers both languages because users mix them.

/** Matches any of `patterns` at the start of a word. */
function combinePatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(String.raw`\b(?:${patterns.map(({ source }) => source).join('|')})`);
}

export const SUPERLATIVE = combinePatterns(
  /mejor|mas|mayor|principal|favorit|popular|numero uno/,
  /best|top|most|biggest|highest|fastest|number one|fl(ying|ies) off/,
);
export const PERSON = /\b(client|quien|compra|customer|who|buyer|buys)/;

export const PRODUCT = combinePatterns(
  /product|articulo|sabor|vendid|(que|cual|mas) (se )?(me )?(vend[eoi]|dej[ao]|pid|mueve|movio|sal[ei]|compran)/,
  /item|flavor|moneymaker|(best)?seller|selling|sells|what (do i sell|moves|(is |s )?moving|(makes|earns) me)|off the shel/,
);

export const DEBT = combinePatterns(
  /deb(e|en|er|iendo)\b|deud|adeud|cobr|fiad|credit|saldo|abon|atrasad|moros|en la calle/,
  /(sin|no( me)?( han?)?|(faltan?|pendientes?)( de| por)?) (pag|liquid|sald)|pagos? (pendiente|vencid)/,
  /ow(e|es|ed|ing)\b|debt|unpaid|outstanding|balance|collect|receivable|tabs?\b|(not|\w+nt) (\S+ )?(paid|pay|settl)/,
  /(needs?|has|have|yet) to (pay|settle)|(late|behind|pending|overdue|missing|waiting) (\S+ ){0,3}pa(y|id)/,
  /payments? (\S+ ){0,2}(late|pending|overdue|missing|due)/,
);

export const REPURCHASE = combinePatterns(
  /acab|termin|recompr|(re)?surt|agot|(volver|vuelto) a (compr|ped)|les? toca/,
  /les? queda poc|no les? queda|necesita[nr]? (mas|otr|produ|ped)/,
  /quien le (puedo )?(vender|ofre[zc])/,
  /(r[ua]n\w*|almost|nearly) (out|low)|low on|finish|re ?(order|purchase|fill|stock)|(buy|order)(ing)? again|due\b|needs? more/,
);

export const INACTIVITY = combinePatterns(
  /inactiv|ausente|desaparec|callad|abandon|andan? perdid|dej\w+ de (usar|entrar|abrir)/,
  /(no( se)?( han?)?|sin) (entr|abr|abiert|us|conect|met|regres)/,
  /quiet|silent|dropped o|disappear|ghost|gone dark|stopped (us|open|logg)|(not|\w+nt) (been )?(open|us|logg|activ|checked in)/,
);

export const SALES = combinePatterns(
  /vend|venta|gan[aeo]|utilidad|ingreso|factur|resumen|numeros|mes\b|cuanto llevo|(como|tal) (voy|vamos|va|me fue|me va)\b/,
  /sale|sold|sell|profit|earn|ma[kd]e\b|revenue|income|month|numbers|how( am i| did i do|( is| ?s) (my |the )?business)/,
);

export const ACTIONS = combinePatterns(
  /que (hago|hacer|(debo|deberia|puedo|tengo que|me toca) hacer)|pendientes|(escribo|llamo|hablo|busco|contacto)\b/,
  /empiezo|empezar|comienzo|enfoco|concentro|recomiendas|sugieres|consejo|urgent|prioridad|tarea/,
  /should i (do|call|message|text|contact|focus|follow|reach|talk|work)|to ?do\b|priorit|task|i need to \S+ today|i start|advice/,
);

export const LAST_MONTH = /\b(mes (pasado|anterior)|(last|previous) month)/;
export const THIS_MONTH = /\b(este mes|del mes|this month)/;
export const COMPARISON = combinePatterns(
  /compar|contra\b|vs\b|versus|que el mes|(arriba|encima|debajo) del mes/,
  /against|than\b|ahead of|behind last|(up|down) (from|on) last/,
);

/** Periods for which the app has no figure. Answering with this month's would mislead. */
export const OTHER_PERIOD = combinePatterns(
  /(hoy|ayer|semana|quincena|trimestre|ano|meses|today|yesterday|week|quarter|year|(?<!last |this )months|date)\b/,
);

export const UNSUPPORTED = combinePatterns(
  // Forecasts, sales coaching, recruiting and worst-of rankings.
  /(voy a|(?<!le )puedo|podria|como) (ganar|vender)|ganare|vendere|proximo mes|reclut|(peor|menos)(?! que| o )/,
  /(would|could|can) i (make|earn|sell)|next month|recruit|worst|least/,
  // Health advice: the most profitable product must never read as a remedy.
  /(producto|mejor|bueno|sirve) para|cura|enferm|diabet|adelgaz|de peso|(product|best|good) for|cure|weight/,
  // Tax, prices, cash received, the team and help with the app.
  /impuesto|tax|cuesta|debo cobrar|(cuanto|he) cobr(e|ado)\b|equipo|team|suscrip|subscrip|plan\b/,
  /como (borro|elimino|agrego|anoto|registro|edito|cambio|cancelo)|how (do i|to)\b/,
);
