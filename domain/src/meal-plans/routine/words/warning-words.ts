// The strings list single words, in the notation of `CUE_WORDS`. A word that is missing here still counts as
// unknown, which is enough to leave out any food that no meal introduces.

export const ALLERGY_SYMPTOM_WORDS = `hospital\\w*, urgencias, ambulancia, garganta, (?:ahog|asfixi|intoxi[cq]|h?inch[aeo]|enronch)\\w*,
  respir\\w+, comezon, sa[rl]pullido, gran(?:it)?os, muero, matan?, morir\\w*, veneno, mortal(?:es)?, antihistamin\\w+, adrenalina,
  paramedics, er, urgent, emergency, ambulance, throat, airways?, swell\\w*, swollen, itch\\w*, tingl\\w+, rash(?:es)?, eczema, wheez\\w+,
  breath\\w+, reac[ct]ion\\w*, shock, died?, death, deadly, poison\\w*, kills?, benadryl`;

/** Words of illness, disgust, prohibition or the past. They put even the food of a named meal in doubt. */
export const WARNING_WORDS = `${ALLERGY_SYMPTOM_WORDS},
  estomago, panza, diarrea, vomit\\w*, nause\\w+, agruras, colitis, gastritis, reflujo, migra[in]\\w+, inflam\\w+, indigest\\w+, duele,
  dolor(?:es)?, dano, mal, fatal, horribles?, asquer\\w+, doctora?, medic[oa], \\w+olog[oa], prohib\\w+, vetad[oa]s?,
  (?!guayaba)\\w{3,}(?:aba|abamos), (?:com|beb|ped|sol)ia, gastro, nutri, [gw]u?acala, [gw]u?akala,
  stomach\\w*, tummy, gut, ibs, gerd, gout, diarrhea, cramps?, bloat\\w*, heartburn, toilet, sick, puk\\w+, barf\\w*, gag\\w*,
  awful, terrible, doc, dr, \\w+(?:olog|erg)ist, bann?ed, forbid\\w*, anymore, used, was, were, until, would, sucks?`;

/** Before a food, these make eating it a supposition: "cuando como fresas", "I wish I could have cheese". */
export const HYPOTHETICAL_WORDS = [
  'cuando',
  'quisiera',
  'ojala',
  'if',
  'when',
  'whenever',
  'than',
  'wish',
  'miss',
];

/** After a food, these introduce an objection to it. */
export const ADVERSATIVE_WORDS = [
  'pero',
  'aunque',
  'lastima',
  'but',
  'though',
  'although',
  'however',
  'sadly',
  'unfortunately',
];

/** After a food, these introduce when or why it is eaten. */
export const CIRCUMSTANCE_WORDS = [
  'cuando',
  'mientras',
  'porque',
  'xq',
  'pq',
  'if',
  'when',
  'while',
  'because',
  'bc',
  'cuz',
];
