// The only words of a question that leave the device. All are folded, and none may be a given name.
import { once } from 'es-toolkit/function';
import { DATE_PLACEHOLDER } from './contract';

const SPANISH_WORDS = `
  a abierto ahora ahorita algo alguien algun alguna ando anda andan antes aun ayer bien casi como con contra cual
  cuales cuando da de del debajo dime doy donde el en entre es esa ese eso esta estan este estoy estuvo fue
  fueron gracias ha hace hacer hago han hasta hay he hice hola hoy la las le les lo los mal mas me menos mes meses
  mi mis muestrame muy nada nadie ni no nos o para pero podria por porque primero pronto puedo que quien quienes
  quiero saber se ser si sin son su sus tal tan te tengo tiene tienen todavia tu tuve un una uno va vamos van ver vez
  voy y ya yo arriba encima empiezo empezar comienzo ganare vendere ofrezco pide piden pidio pidieron mueve mueven
  movio mover recomiendas sugieres sirve cuesta cuestan volver vuelto saque busque enfoco concentro desaparecio
  sale salen salio`;

/** Each also has a plural. */
const SPANISH_NOUNS = `
  abono adeudo ano anterior aplicacion app articulo ausente bote calle cargo cliente clienta cobranza comprador
  compradora consejo credito cuenta deuda deudor deudora dia diabetes dinero enfermedad equipo ganancia impuesto
  ingreso iva mano manana marca mayor medida mejor negocio numero pago pedido pendiente peor persona peso plan precio
  principal prioridad producto quincena racha rentable resumen sabor saldo semana suscripcion tarea tiempo total
  trimestre urgente utilidad venta`;

const SPANISH_ADJECTIVE_STEMS = `
  activ buen callad cuant diabetic diari enferm favorit inactiv moros much nuev otr pasad poc proxim tod ultim vencid`;

const SPANISH_AR_STEMS = `
  abandon abon acab adelgaz adeud agot agreg anot atras baj borr busc cambi cancel cobr compar compr conect contact
  cur dej edit elimin entr factur falt fi gan gast habl liquid llam llev necesit pag qued reclut recompr registr regres
  sac sald termin toc us`;

const SPANISH_ER_IR_STEMS = `abr consum deb desaparec escrib met ofrec ped perd resurt surt vend`;

const ENGLISH_WORDS = `
  a about active advice again against ahead all almost am an and any anybody anyone anything are arent at away bad
  be been before behind best better big biggest bought brought by can cant could cure d dark diabetes did didnt do
  does doesnt doing done dont down dropped due far fastest favorite first flies flying for from get gets getting
  give go going gone good got had has hasnt have havent hello her hi highest him his how i in inactive is isnt it
  last late lately least left less ll logged logging lose losing lost low lowest loyal m made many me money more
  most much my nearly new next no not now of off on one or out outstanding over overdue paid past pending people
  please popular previous priorities priority profitable quiet ran re recently right running s shelf shelves should
  silent so sold somebody someone soon spent still stopped than thanks that the their them there they this to today
  tomorrow took top unpaid up urgent valuable ve versus vs was we well went were what whats when where which who
  whom whos whose why with worse worst would yesterday yet you hows im`;

/** Each also has the forms in -s, -ed and -ing. */
const ENGLISH_STEMS = `
  account add app balance bestseller bring business buy buyer call cancel charge check clear client
  collect compare contact cost credit customer day debt debtor delete disappear earn earning edit finish flavor focus follow
  ghost help income invoice item log make margin message miss moneymaker month move need number open order owe pay payment
  plan product profit purchase quarter reach receivable recruit refill remind reorder repurchase restock revenue run
  sale sell seller settle show spend spender start stop streak subscription supply tab take talk task tax team tell
  text thing time total use wait week weight work year`;

const MONTH_NAMES = `
  enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  january february march april may june july august september october november december`;

/** Words that are also given names. Each is sent as a synonym that isn't one. */
const SYNONYMS = {
  al: 'a',
  cash: 'money',
  chase: 'collect',
  debi: 'debo',
  ella: 'la',
  estrella: 'favorita',
  fia: 'fiado',
  iva: 'impuesto',
  lana: 'dinero',
  marco: 'llamo',
  will: 'would',
};

const ABBREVIATIONS = { k: 'que', ke: 'que', q: 'que', qn: 'quien' };

/** The words that decide a question's topic. Only these are corrected after a typo. */
export const KEYWORDS = splitWords(`
  acabando cliente clientes cobrar compra deben deudas ganancia inactivos pagado pasado producto recompra vendido
  ventas business customer customers inactive month payment product profit reorder running selling`);

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function addSuffixes(stems: string, suffixes: string): string[] {
  return splitWords(stems).flatMap((stem) => splitWords(suffixes).map((suffix) => stem + suffix));
}

function listSpanishNounForms(noun: string): string[] {
  return [noun, /[aeiop]$/.test(noun) ? `${noun}s` : `${noun}es`];
}

function listEnglishForms(word: string): string[] {
  const stem = word.replace(/e$/, '');
  return [word, /(s|x|sh|ch)$/.test(word) ? `${word}es` : `${word}s`, `${stem}ed`, `${stem}ing`];
}

/** Maps each known word to the text that is sent for it. */
export const getVocabulary = once((): ReadonlyMap<string, string> => {
  const words = [
    ...splitWords(SPANISH_WORDS),
    ...splitWords(SPANISH_NOUNS).flatMap(listSpanishNounForms),
    ...addSuffixes(SPANISH_ADJECTIVE_STEMS, 'o a os as'),
    ...addSuffixes(SPANISH_AR_STEMS, 'o a as an e aron ar arle arles arme arse ando ado ada ados adas'),
    ...addSuffixes(SPANISH_ER_IR_STEMS, 'o e en i io ieron er erle ir irle iendo ido ida idos idas eria'),
    ...splitWords(ENGLISH_WORDS),
    ...splitWords(ENGLISH_STEMS).flatMap(listEnglishForms),
  ];
  return new Map([
    ...words.map((word) => [word, word] as const),
    ...splitWords(MONTH_NAMES).map((month) => [month, DATE_PLACEHOLDER] as const),
    ...Object.entries({ ...SYNONYMS, ...ABBREVIATIONS }),
  ]);
});
