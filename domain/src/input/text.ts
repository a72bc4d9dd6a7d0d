import { z } from 'zod';

const LONE_SURROGATE_PATTERN = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/;

/** PostgreSQL rejects NUL in `text` and `jsonb`, and lone surrogates in `jsonb`. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Schema for user-entered text. Lengths apply after trimming. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().min(minLength).max(maxLength).refine(isStorableText);
}
