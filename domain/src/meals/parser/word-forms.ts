function replaceSuffix(word: string, suffix: string, replacement: string): string {
  return word.endsWith(suffix) ? word.slice(0, -suffix.length) + replacement : word;
}

/** Maps the singular and plural of a word to one key, in either language: nuez and nueces, berry and berries. */
export function stemWord(word: string): string {
  if (word.length <= 3) return word;
  const singular = word.endsWith('ss') ? word : replaceSuffix(word, 's', '');
  if (singular.length <= 3) return singular;
  const root = replaceSuffix(singular, 'e', '');
  return replaceSuffix(replaceSuffix(root, 'y', 'i'), 'z', 'c');
}

const PHONETIC_RULES: [pattern: RegExp, replacement: string][] = [
  [/[cs]h/g, 'X'],
  [/ph/g, 'f'],
  [/(?:^|[gh])u(?=[aeo])/g, 'w'],
  [/h/g, ''],
  [/c(?=[ei])|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/v/g, 'b'],
  [/ll(?=[aeiou])|y/g, 'i'],
  [/m(?=[bp])/g, 'n'],
  [/([^r])\1+/g, '$1'],
  [/(...)s$/, '$1'],
];

/** Maps words that sound alike in Mexican Spanish to one key: huevo and webo, cebolla and seboya. */
export function getPhoneticKey(word: string): string {
  return PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), word);
}

/** Lists the words of which `word` may be the diminutive, likeliest first: taquitos gives taco. */
export function listDiminutiveBases(word: string): string[] {
  const [, root, vowel] = /^(.{2,})it([oa])s?$/.exec(word) ?? [];
  if (root === undefined || vowel === undefined) return [];
  const respelledRoot = root.replace(/c$/, 'z').replace(/qu$/, 'c').replace(/gu$/, 'g');
  return [respelledRoot + vowel, root + vowel, root.replace(/c$/, ''), `${root}e`, root];
}
