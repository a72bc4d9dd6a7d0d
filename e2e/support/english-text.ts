import { readdirSync } from 'node:fs';
import { escapeRegExp } from 'es-toolkit';

const SOURCE_DIRECTORY = new URL('../../app/src/', import.meta.url);

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

/** Bounded, so that a post in English doesn't match a template such as "{{step}} of {{total}}". */
const VALUE_PATTERN = '.{1,40}';

function convertToPattern(template) {
  return new RegExp(`^${template.split(PLACEHOLDER_PATTERN).map(escapeRegExp).join(VALUE_PATTERN)}$`);
}

/** False for "{{date}} · {{time}}" and "No {{food}}", which would match text in either language. */
function isLanguageSpecific(template) {
  return /\p{L}{2}/u.test(template.replace(PLACEHOLDER_PATTERN, '').replace(/^No /, ''));
}

/** Returns a predicate that is true for text that matches one of the app's English strings and no Spanish one. */
export async function loadEnglishDetector() {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((name) =>
    name.endsWith('strings.ts'),
  );
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, SOURCE_DIRECTORY).href)));
  const bundles = modules.flatMap((module) => Object.values(module)).filter((value) => value.namespace);

  function listPatterns(locale) {
    const templates = bundles.flatMap((bundle) => Object.values(bundle[locale]));
    return templates.filter(isLanguageSpecific).map(convertToPattern);
  }

  const [englishPatterns, spanishPatterns] = [listPatterns('en'), listPatterns('es')];
  return (text) =>
    englishPatterns.some((pattern) => pattern.test(text)) &&
    !spanishPatterns.some((pattern) => pattern.test(text));
}
