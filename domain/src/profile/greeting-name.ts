import { foldText } from '../input/fold-text';

const TITLE_PATTERN =
  /^(?:dona?|sra?|srta|senora?|tia|tio|comadre|compadre|maestr[ao]|profe|lic|ing|dra?|ma|mrs?|ms|miss|aunt|uncle)\.?$/;

/** The first name in `fullName`, together with a title that precedes it, as in "Doña Rosa". */
export function getGreetingName(fullName: string): string {
  const words = fullName.split(/\s+/);
  const hasTitle = TITLE_PATTERN.test(foldText(words[0] ?? ''));
  return words.slice(0, hasTitle ? 2 : 1).join(' ');
}
