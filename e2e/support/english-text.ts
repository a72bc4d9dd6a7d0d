import { readdirSync } from 'node:fs';
import { escapeRegExp } from 'es-toolkit';

const SOURCE_DIRECTORY = new URL('../../app/src/', import.meta.url);

function convertToPattern(template) {
  return new RegExp(
    `^${template
      .split(/\{\{.*?\}\}/)
      .map(escapeRegExp)
      .join('.+')}$`,
  );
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
    // A template with no words of its own, such as "{{date}} · {{time}}", would match text in any language.
    return templates
      .filter((template) => /\p{L}{2}/u.test(template.replace(/\{\{.*?\}\}/g, '')))
      .map(convertToPattern);
  }

  const [englishPatterns, spanishPatterns] = [listPatterns('en'), listPatterns('es')];
  return (text) =>
    englishPatterns.some((pattern) => pattern.test(text)) &&
    !spanishPatterns.some((pattern) => pattern.test(text));
}
