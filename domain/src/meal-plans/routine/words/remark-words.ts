// Words that decide what a remark about a food means, wherever they stand in it. In the notation of `CUE_WORDS`.

export const ALLERGY_SYMPTOM_WORDS = `hospital\\w*, urgencias, ambulancia, garganta, (?:me )?(?:ahog|asfixi|intoxi[cq]|hinch|enronch)\\w+,
  respirar, (?:duerme|entume) la (?:lengua|boca), me pongo (?:tod[oa] )?roj[oa], comezon, sarpullido, granitos, me pica, me (?:muero|matan?), morir\\w*, veneno, mortal(?:es)?, antihistaminicos?,
  inyeccion, adrenalina, casi no la cuento, paramedics,
  the er, urgent care, emergency, ambulance, throat, tongue, swell\\w*, swollen, puffs?, itch\\w*, tingl\\w+, rash(?:es)?, eczema, wheez\\w+,
  breathe?, reactions?, shock, died?, death, deadly, poison\\w*, antihistamines?`;

export const DISAPPROVAL_WORDS = `estomago, panza, diarrea, chorrillo, vomit\\w+, nauseas?, agruras, colitis, gastritis, reflujo, migranas?,
  inflam\\w+, indigest\\w+, duele, dolor(?:es)?, dano, mal, fatal, horribles?, asquer\\w+, enemig[oa]s?, lejos, alej\\w+, huy[oe],
  vetad[oa]s?, descartad[oa]s?, renuncie, pelead[oa], olvid[ae]\\w+, cuidado, ojo, saco la vuelta, trauma, fobia,
  stomach\\w*, tummy, gut, ibs, gerd, gout, diarrhea, cramps?, bloat\\w*, nause\\w+, heartburn, migraines?, toilet, sick, puk\\w+, barf\\w*, gag,
  awful, terrible, vile, revolting, enemy, enemies, nemesis, away, banned, forbidden, done with, forget, careful, ruins?, sucks?, phobia`;

/** A remark with one of these praises the food, or says how or when it is eaten. */
export const APPROVAL_WORDS = `sagrad[oa]s?, vicio, debilidad, perdicion, favorit\\w+, preferid[oa]s?, basic[oa]s?, base, indispensables?, de ley,
  de cajon, obligad[oa]s?, diario, diari[oa]s?, dias?, semana, seguido, veces, vida, pasion, maximo, ric[oa]s?, delici\\w+, buen[oa]s?, adoro,
  antoj\\w+, hambre, sueno, energia, llenan?, ayudan?, mantienen?, despiertan?, reviven?, salvan?, tocan?, quedan?, duran?, rinden?, alcanzan?,
  vuelven? loc[oa], de maravilla, l[oa]s? (?:hago|hace|cocino|acompano|pongo|endulzo|combino), le (?:pongo|echo), mandan? mi, preparan?, traen?,
  life, must, go[ -]to, favs?, faves?, favourites?, best, weakness, staples?, vice, jam, thing, treat, pleasure, usual, main, daily, every\\w*,
  live (?:on|off), what i, essential, negotiable, great, good, amazing, awesome, yummy, easy, cheap, quick, homemade, leftovers?, energy, addiction, obsession,
  (?:keeps?|gets?|fills?|holds?|helps?|lasts?|tides?|fuels?) me, my (?:desk|car|way|mom|wife|husband|kids?)`;
