// Each value is a comma-separated list of regular expressions, for folded text without apostrophes.

/** Includes misspellings, except "alegría", which is a food. */
const ALLERGY = '(?:h?[ae]l+[eu]r[gj]|al+re?[gj]i|al+e[gj][iy]|al+egric)\\w*';
const OTHER_ALLERGEN =
  'pol+en|penicil+ina?|aspirina?|sulfas?|latex|polvo|dust|gatos|cats|perros|dogs|abejas|bees';
const RELATIVE = `(?:hij|herman|espos|novi|suegr|niet|nin|abuel|amig|companer)[oa]s?|marido|senora|roomie|pareja|mama|papa|madre|padre|bebe|familia|sons?|daughters?|kids?|child|toddler|baby|husband|hubby|wife|partner|(?:boy|girl)?friend|mom|dad|mother|father|sister|brother|roommate|coworkers?|family`;
const THIRD_PERSON_VERB = `is|are|has|have|hates?|doesnt|dont|cant|cannot|wont|eats?|loves?|likes?|es|son|estan?|tienen?|salio|(?:no )?(?:les?|comen?|toman?|desayunan?|almuerzan?|cenan?|pueden?|soportan?|toleran?)|odian?`;
const DIET_STATE =
  '(?:veg[ae]\\w+|pregnant|embarazada|celiac[oa]?|breast ?feeding|nursing|amamantando|lactando|dando pecho)';
const WHOLESOME_FOOD = '(?:verduras?|frutas?|vegetales|veggies|vegetables|fruits?|greens|proteina?)';

/** Words that decide whether the user eats a food. Of two matches that start together, the longer wins, and then the earlier kind. */
export const CUE_WORDS = {
  /** Usually precedes its foods. */
  allergy: `${ALLERGY}, ${ALLERGY} (?:to|a|al), ${ALLERGY} ?:, anafila\\w+, anaphyla\\w+, epi ?pen(?: for)?,
    (?:sali|salio|di|resulte) (?:positiv|reactiv)[oa], (?:tested|came back) positive, positive for,
    (?:no tengo|sin|no) (?:food )?${ALLERGY}\\W+(?:solo|solamente|nomas|nada mas|mas que|just|only) (?:al?|to),
    (?:no tengo|sin|no) (?:food )?${ALLERGY}\\W+(?:except|excepto|salvo|besides|other than)`,
  /** Usually precedes its foods. */
  aversion: `odio, odiamos, detesto, aborrezco, evit\\w+, (?:dej|quit|elimin|cort|suspend)(?:e|i|amos|ar|ando),
    (?:(?:el|la|mi) (?:doctora?|medic[oa]|\\w+olog[oa]) me )?(?:quit|proh?ib|suspend|retir|restring)(?:o|io|aron|ieron), prohibid\\w+, intoleran\\w+, sensible, sensibilidad,
    (?:no|tampoco|ni) (?:me|nos) (?:gusta|agrada|encanta|late|pasa|entra)n?, no se me antojan?,
    me (?:choca|disgusta|desagrada|caga|repugna)n?, (?:no|ni) (?:soporto|tolero|aguanto), libres? de, 
    antes (?:comia|tomaba|desayunaba|almorzaba|cenaba), solia (?:comer|tomar|desayunar|cenar), me (?:gustaba|encantaba)n?,
    (?:only|unic[oa]s?)(?= (?:meat|animal|carne)), leave out, exclude, hate[sd]?, dislike[sd]?, despise, detest, loathe, avoid\\w*, quit, gave up, giving up, cut(?:ting)? (?:out|back on), stopped,
    eliminated, stay(?:ing)? (?:away from|off), steer clear of, (?:im|am|went|been|swore|lay) off, (?:sick|tired) of, refuse,
    (?:cant|cannot) (?:stand|stomach|tolerate|handle|digest), sensitiv\\w+, aversions?, used to (?:eat|drink|have|love|like|enjoy),
    skip\\w*, me (?:salto|brinco), hart[oae], me (?:aburri?|fastidi|enfad|cans)[oea]?n?, (?:le baj\\w+|bajarle) al?,
    (?<!como |ceno |desayuno |comer )fuera(?! de\\b), (?:gotta|to|must) watch,
    (?:reduc|reduj|limit)\\w+, (?:tengo|have) (?:problemas?|problems?|trouble|issues) (?:con|with), (?:eat|drink|eating) less, cut(?:ting)? down on,
    (?<=\\b(?:prefer|take|pick|choose|eat|have) (?:\\w+ )?)anything(?: else)? (?:to|over|before), (?:pick|eat|work) around(?= the),
    prefiero (?:cualquier (?:otra )?cosa|lo que sea|todo) (?:al?|que|antes que)`,
  /** Usually follows its foods. */
  allergicReaction: `me (?:saca|da|causa|provoca|sale|hace)n? (?:\\w+ )?(?:ronchas?|${ALLERGY}|comezon|urticaria|reaccion|salpullido),
    me (?:enroncha|intoxica|hincha)n?, me (?:enroncho|intoxico|hincho), (?:se )?me cierran? la garganta,
    gives? me (?:an? )?(?:\\w+ )?(?:hives|rash|reaction), makes? m[ey] (?:\\w+ )?(?:itch\\w*|swell|break out|close),
    (?:se )?me (?:duerme|entume|pica|hincha) la (?:lengua|boca), (?:face|lips?|eyes) (?:blows?|puffs?) up,
    me (?:lleno de|salen) granos, ronchas, hives, (?:throat|lips?) (?:closes?|swells?), (?:will|would|could|can) kill me, (?:get hives|break out)(?: in hives)?(?: from)?, react to`,
  /** Usually follows its foods. */
  complaint: `me (?:cae|sienta|hace)n? (?:\\w+ )?(?:mal|pesad[oa]s?|fatal|dano), no me (?:cae|sienta|hace)n?(?: \\w+)? bien,
    me (?:inflama|irrita|estrine|enferma|empacha|asquea)n?,
    me (?:da|causa|provoca)n? (?:\\w+ )?(?:asco|agruras|nauseas|gases|diarrea|colitis|gastritis|migranas?|acidez|reflujo|dolor|vomito),
    (?:no|ni|nunca|tampoco) (?:me )?l[oa]s? (?:como|tomo|puedo|pruebo|soporto|tolero|aguanto|paso|trago|toco|consumo|quiero|digiero),
    l[oa]s? (?:odio|detesto|evito|deje), guacala, fuchi, (?:que )?asco,
    makes? me (?:\\w+ )?(?:sick|ill|gag|puke|vomit|throw up|nauseous|nauseated|bloat\\w*|gassy|queasy),
    gives? me (?:an? )?(?:\\w+ )?(?:heartburn|gas|migraines?|headaches?|reflux|diarrhea|cramps|ick|stomach ?aches?),
    (?:upsets?|hurts?|wrecks?|destroys?|kills?|bothers?|mess(?:es)? (?:with|up)|bloats?|tears? up) m[ey], triggers?,
    (?:doesnt|dont|does not|do not) (?:agree with me|sit well|sit right), (?:is |are )?(?:gross|disgusting|nasty), yuck, ew+,
    (?:is|are) (?:out|a no|a hard no|off limits|off the table|not (?:for me|my thing|ok|okay|allowed)), (?:isnt|arent) (?:for me|my thing),
    (?:get|got|feel) (?:\\w+ly )?(?:sick|ill|bloated|nauseous)(?: from| after)?, me (?:enfermo|inflamo|pongo mal)(?: con)?, vomito,
    (?:is|are) (?:bad|a problem) for me, no es lo mio, (?:is|are) (?:too much|for the birds), (?:es|son) lo ultimo que,
    (?:can|ha(?:s|ve) to|needs? to|gotta|must) go(?= ?(?:[.;!\\n\\x2c]|$)), go(?:es)? (?:straight|right) through, yeah right,
    no thanks, no gracias, (?:hard )?pass, never again, nunca mas,
    nope, nah, (?:big )?no[ -]no, no way, nel, paso(?= ?(?:[.;\\n\\x2c]|$)), (?<=[a-z][ -])(?<!\\b(?:its|is|are|for|and|get|the|a) )free(?! range| time),
    (?<=\\bde (?:las? )?carnes?\\W+)(?:solo|solamente|nomas|nada mas|pur[oa])`,
  negator: `no, ni, nunca, jamas, tampoco, nada, nada de, cero, not, never, nor, neither, none, nothing, zero,
    dont, doesnt, didnt, cant, cannot, wont, shouldnt, couldnt, wouldnt, havent, rarely,
    no (?:me da |tengo )?(?:tiempo|time|alcanzo) (?:de|para|for|a)(?= (?:desayun|cenar|breakfast|lunch))`,
  except: `menos, excepto, exepto, salvo, a excepcion de, mas que, (?:ex[cs]?ept|accept)(?: for)?, other than, besides, apart from,
    (?:every|any)thing(?: \\w+)? but`,
  /** Precedes or follows its foods. */
  permission: `si, si (?:l[oa]s? )?(?:como|tomo|puedo|tolero|consumo), si me (?:gusta|cae)n?, me caen? bien, sin (?:problemas?|bronca),
    no me (?:hace|cae)n? (?:dano|mal|nada), no (?:hay|tengo) problemas?(?: con)?, (?:pero|aunque) (?:a veces )?(?:si )?como,
    (?:is|are) (?:\\w+ly )?(?:ok|okay|fine|safe|alright), ok, okay, fine, i can (?:eat|have|do), i do eat, still (?:do|eat|have), but i (?:do |still |sometimes )?eat,
    no (?:problems?|issues?)(?: with)?, dont mind, (?:doesnt|dont) bother me, (?:not|no soy) (?:${ALLERGY}|intolerante?) (?:to|al?)`,
  eating: `como, comemos, tomo, tomamos, bebo, consumo, me echo, compro, pido, preparo, me hago, me llevo, pico, uso, prefiero,
    me (?:gusta|encanta|fascina)n?, amo, (?<!to )eat, ate, drink, grab, order, make, pack, use, prefer, love, i like, enjoy, i have, and have,
    (?:no|nunca) (?:me )?(?:pueden? |deben? )?faltan?r?, no (?:l[oa]s? )?perdono, (?:no|nunca) (?:les? )?(?:digo|puedo decir(?:les?)?) que no,
    sin(?= (?:\\w+ ){1,2}no (?:soy|es|hay|puedo|funciono|arranco|vivo|sirvo|despierto|carburo)), no hay dia que no \\w+, no (?:puedo|quiero|pienso) dejar, no dejo, no me quiten?s?,
    (?:no|nunca|not|never|aint|cant|cannot|dont)(?: \\w+){1,4} (?:sin|without), (?:cant|wont|not) (?:give|giving) up, nothing but, nothing beats,
    (?:cant|never) (?:stop (?:eating|drinking)|say no to|resist|get enough|get (?:sick|tired) of), no way (?:im |i am )?giving up, no me (?:canso|aburro|harto) del?,
    volvi a (?:comer|tomar), back to eating, me muero por, dont take (?:away )?my, likes(?=:),
    (?:never|dont) (?:skip|miss), (?:no|nunca) me salto`,
  without: `sin, without, w/o, hold the, minus, instead of, in (?:place|lieu) of, rather than, en (?:vez|lugar) del?,
    (?<=\\bprefer (?!to |not )(?:\\w+ ){1,2})(?:to|over(?! easy| medium| hard)), (?<=\\bprefiero (?:el|l[oa]s?) \\w+ )(?:al|a l[oa]s?|que)`,
  /** Looks like one of the above, or like a food, and is neither. */
  neutral: `(?:no (?:tengo|soy)|sin|ninguna|cero|no|not|dont have(?: any)?) (?:ninguna |food |known )?${ALLERGY}(?: a nada| to anything)?,
    ${ALLERGY}\\W+(?:ninguna|none), (?:not|no soy) (?:lactose intolerant|intolerante a la lactosa), (?:seasonal|${OTHER_ALLERGEN}) ${ALLERGY},
    ${ALLERGY}\\W+(?:(?:solo|only|just|to|is|al?|l[oa]s?|y|and) |(?:${OTHER_ALLERGEN})\\x2c? ){0,8}(?:${OTHER_ALLERGEN})(?! ?(?:y|and|\\x2c)),
    (?:not|no longer|used to be|was|no (?:soy|estoy|somos)|era|fui|estaba|estuve|ex|deje de ser|intente ser|tried(?: being| going)?|stopped|done|get|getting|quedar) (?:an? )?${DIET_STATE},
    (?:despues del?|desde|after|since|post) (?:el |mi |my |the )?(?:ultimo |last )?(?:embarazo|pregnancy), ya no (?:doy pecho|amamanto),
    (?:casi no como|no como (?:much|suficient|tant)\\w+|(?:dont|not) (?:eat |eating |get )?(?:enough|many|much)|rarely eat) ${WHOLESOME_FOOD}(?: (?:ni|y|or|and) ${WHOLESOME_FOOD})?,
    no (?:me da |tengo |hay )?(?:mucho )?(?:tiempo|time|hambre), (?:no se|no me gusta|odio) cocinar, no cocino, no se, no hago, no importa, o nada, or nothing,
    no (?:soy nadie|funciono|arranco|es comida), nothings? (?:is )?off (?:limits|the table),
    (?:dont|cant|hate|hate to) cook\\w*, dont (?:have (?:much )?time|know|judge), not (?:picky|hungry|sure|much), no soy (?:especial|melindros[oa]),
    no (?:ceno|desayuno) (?:muy |tan )?(?:mucho|pesado|tarde|fuerte|bien|temprano), sin (?:falta|embargo), si no, if not, si (?:hay|tengo|es|acaso),
    mas o menos, (?:al|por lo) menos, de lunes a \\w+, mon(?:day)?(?: to | through | thru |-)fri(?:day)?, antes que nada,
    (?:not|never (?:go|be)) (?:gluten|dairy)[ -]free, dairy (?:farm\\w*|queen), penicil+ina?, pastillas?, gine, latex, \\d+ ?(?:g|gr|grams|gramos) (?:of |de )?proteina?, (?:high|more|mas|mucha) proteina?,
    (?<=\\b(?:cafe|coffee|te|tea|negro) )(?:sin|no|without) (?:azucar|sugar|leche|milk|cream)(?: (?:ni|or) (?:azucar|sugar|leche|cream))?,
    (?:trabajo|como|comedor|cafeteria|turno|work|shift|nurse|lunch) (?:en|del?|at|in) (?:el |un |the |an? )?(?:hospital|er|urgencias),
    (?:at|from) the hospital, hospital cafeteria, del hospital, nursing (?:school|student|home), (?:mi|mis) papas?, (?:un|el|a|the) bar, (?:my )?heart(?! of|s), del corazon, fatty liver, higado graso`,
  otherPerson: `(?:mucha|la) gente, (?:most|some|many) people, (?<!con |with )(?:mis?|my|our|the) (?:${RELATIVE})(?= (?:ya |tambien |also )?(?:${THIRD_PERSON_VERB})\\b),
    (?:husband|hubby|wife|son|daughter|kids?|roommate|he|she|ella)(?= (?:is|are|has|hates?|doesnt|cant|wont|es|tiene|no (?:puede|come))\\b),
    hes, shes, my (?:wife|husband|partner|(?:boy|girl)friend|roommate)s(?= ${DIET_STATE}| ${ALLERGY})`,
  /** Ends the scope of a negation. */
  contrast: `pero, aunque, sino, solo, solamente, nomas, nada mas, pur[oa]s?, mejor, asi (?:que|q|k), por eso, entonces, porque, xq, pq,
    ahora, but, though, although, however, only, just, so(?! much), instead, because, bc, cuz, now, usually, mostly, normalmente`,
  sequence: 'luego, despues, mas tarde, then, later, after(?:wards?)?',
  and: 'y, e, and, n, plus',
  or: 'o, u, or',
  with: 'con, with, w, (?<=[a-z] )(?<!\\b(?:im|am|so|are|all|left|\\w+ly|just|kinda|been) )over(?! easy| medium| hard)',
  wake: `(?:levant|lebant|despiert|despert|dispiert)(?:o|e|arme|ar|amos|andome|ad[oa]|a)(?! (?:pesas|a (?:mis?|los) )), me paro, madrugo, amanezco,
    de pie, arriba, abro (?:el|los) ojos?, (?:mi dia|day) (?:empieza|comienza|inicia|starts|begins), (?:empiezo|inicio|start) (?:mi|el|my) d[ia][ay],
    (?:wake|woke|waking)(?:[ -]?up)?(?! (?:up )?(?:the|my) (?:kids|son|daughter))(?: time)?, wakes? me, gets? me up, awake, (?:roll )?out of bed, rise,
    (?:my morning|mi manana) (?:is|starts|begins|es|empieza|comienza)(?= (?:at |around |like |(?:como )?a las? )?(?:[\\d:]+ ?[ap]m|\\d+:|noon)| (?:at|around|a las?) ),
    feet (?:on|hit) the floor, sleep (?:in )?(?:until|till?), duermo hasta, salgo de la cama,
    (?<!(?:pick|picking|clean|set|warm|end|ends|ended|wound|blows|swells|puffs|flares|acts|wrap|meet|heat|show|stay|kids|them|him|her|me|give|gave|given|throw|threw|grew|growing|swell|puff|blow|fed|it) )up(?! (?:until|till?|to)\\b)`,
  alarm: 'alarma?, despertador',
  workdays: 'entre semana, weekdays?, work ?days?',
  sleep: `duermo, acuesto, dormir(?:me)?, caigo rendid[oa], sleep, asleep, bed(?:time)?, crash, hit the (?:hay|sack),
    (?:collapse|lights out)(?= (?:at|by|around) \\d)`,
  activity: `entro, salgo, llego, regreso, me voy, entreno, corro, camino, shift, leave, home, lift, run, workout, commute,
    (?<!up for |up for the |para ir al |para ir a la |para el )(?:trabajo|gym|gimnasio|escuela|clases?(?! de)|work|class|school)`,
  nightShift: `(?:trabajo|chambeo|turnos?|guardias?|horario|jornada) (?:es )?(?:de |en la |por las? |toda la |de la )?(?:noches?|nocturn[oa]s?),
    tercer turno, turno de tercera, velador, (?:night|overnight|third|3rd|noc) ?shifts?, graveyards?, (?:work|working|on) (?:over)?nights, work overnight, overnights,
    (?:work|trabajo) (?:de |from )?(?:[6-9]|1[01]) ?pm? ?(?:-|to|a) ?[4-8] ?am?`,
};

/** Words that neither start nor end a scope, and don't count towards its length. */
export const TRANSPARENT_WORDS = `
  el la los las lo un unos unas de del a al en mi mis me se que q yo somos es son tengo todo toda todos todas
  cualquier ningun ninguna ninguno tipo clase muy mucho mucha muchos muchas tanto tanta mas ya casi tambien para por
  puedo podemos debo quiero suelo acostumbro comer tomar consumir probar ver oler coma cosas alimentos productos derivados
  ahorita siempre hasta the an of to in on my i im am is are be it them that any all anything kind kinds type types really very
  super much too also even ever at either do have has having eat eating drinking like fan big into touch want can for foods food
  stuff products severe severely deathly always`;

export const FIRST_PERSON_WORDS = `yo, me, nos, soy, somos, estoy, tengo, tenemos, como, comemos, tomo, puedo, odio, evito, ceno,
  desayuno, almuerzo, i, im, ive, we, us`;

/** After another person's restriction, these say that the user shares it. */
export const SHARED_RESTRICTION_WORDS = `yo (?:tambien|tampoco|igual), (?:no|nunca) (?:l[oa]s? )?(?:comemos|compramos|compro|tenemos|hay|entran?|uso),
  evit\\w+, me too, so (?:am|do) i, (?:we|i) (?:\\w+ )?(?:dont|never|cant|avoid|cut), so no\\w*, in the house`;
