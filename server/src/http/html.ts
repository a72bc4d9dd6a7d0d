import { escape } from 'es-toolkit';

/** Markup that is safe to send. Build it with `html`. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | false | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every value except nested `Html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}
