import { foldText } from '../../input/fold-text';

/** Offsets into the original text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface Token extends TextSpan {
  /** In lower case, without diacritics, spaces or apostrophes. */
  text: string;
}

const LETTER = '[\\u0300-\\u036fa-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f]';

const TOKEN_PATTERN = new RegExp(
  [
    '\\b(?:w/(?:o(?:ut)?\\b)?|[cs]/)', // w/, w/o, c/ and s/
    `${LETTER}+(?:['’]${LETTER}+)?`,
    '\\d{1,2}:\\d\\d',
    '\\d+ ?%',
    '\\d+ ?[/⁄] ?\\d+',
    '\\d+(?:[.,]\\d+)*',
    '\\B\\.\\d+',
    '[⅛¼⅓½⅔¾]',
    '[\\u0370-\\u1fff\\u2600-\\u2fff\\u3040-\\ufdff]+', // Other scripts, and emoji
    `[,;.:!?()\\[\\]\\n\\r\\t+&/|•×=—]|[-–](?!${LETTER})`,
  ].join('|'),
  'gi',
);

export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: foldText(match[0]).replace(/['’ ]/g, ''),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns the smallest span that covers all of `spans`. */
export function mergeSpans(spans: readonly TextSpan[]): TextSpan {
  return {
    start: Math.min(...spans.map((span) => span.start)),
    end: Math.max(...spans.map((span) => span.end)),
  };
}
