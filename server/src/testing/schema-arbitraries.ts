import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83e',
  "'; --",
  '../..',
  '%',
  '__proto__',
  'constructor',
  'ñ'.repeat(3000),
];
const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE];
const EDGE_DATES = ['0000-01-01', '1970-01-01', '2027-02-29', '2028-02-29', '9999-12-31'];

export const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(...EDGE_STRINGS),
);
const anyValueArbitrary = fc.oneof(fc.jsonValue(), textArbitrary, fc.constantFrom(...EDGE_NUMBERS));

const dateArbitrary = fc.oneof(fc.constantFrom(...EDGE_DATES), {
  weight: 4,
  arbitrary: fc.integer({ min: 10, max: 28 }).map((day) => `2026-12-${day}`),
});
const ARBITRARIES_BY_FORMAT = {
  uuid: fc.uuid({ version: 4 }),
  email: fc.emailAddress(),
  date: dateArbitrary,
  'date-time': dateArbitrary.map((date) => `${date}T23:59:59.999Z`),
};

function buildStringArbitrary({ format, pattern, minLength = 0, maxLength = 1000 }) {
  if (format in ARBITRARIES_BY_FORMAT) return ARBITRARIES_BY_FORMAT[format];
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  const longestText = 'a'.repeat(Math.min(maxLength, 20_000));
  return fc.oneof(fc.string({ minLength, maxLength }), fc.constant(longestText), textArbitrary);
}

function buildNumberArbitrary({ type, exclusiveMinimum = -1e9, minimum = exclusiveMinimum, maximum = 1e9 }) {
  const anyNumber = fc.double({ min: minimum, max: maximum, noNaN: true });
  const smallNumber = fc.nat(100).map((value) => Math.min(Math.max(value, minimum), maximum));
  return fc.oneof(
    type === 'integer' ? anyNumber.map(Math.round) : anyNumber,
    smallNumber,
    fc.constantFrom(minimum, maximum),
  );
}

function buildConformingArbitrary(schema, knownValues) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map((variant) => buildConformingArbitrary(variant, knownValues)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch (schema.type) {
    case 'object':
      return schema.propertyNames
        ? fc.dictionary(
            buildConformingArbitrary(schema.propertyNames, knownValues),
            buildNodeArbitrary(schema.additionalProperties, knownValues),
            { maxKeys: 3 },
          )
        : fc.record(
            mapValues(schema.properties ?? {}, (property, name) =>
              buildNodeArbitrary(property, knownValues, name),
            ),
            { requiredKeys: schema.required ?? [] },
          );
    case 'array': {
      const { items = {}, minItems = 0, maxItems = Infinity } = schema;
      return fc.array(buildNodeArbitrary(items, knownValues), {
        minLength: minItems,
        maxLength: Math.min(maxItems, minItems + 2),
      });
    }
    case 'string':
      return buildStringArbitrary(schema);
    case 'integer':
    case 'number':
      return buildNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return anyValueArbitrary;
  }
}

function buildNodeArbitrary(schema, knownValues, propertyName?) {
  const choices = [
    { weight: 30, arbitrary: buildConformingArbitrary(schema, knownValues) },
    { weight: 1, arbitrary: anyValueArbitrary },
  ];
  if (Object.hasOwn(knownValues, propertyName)) {
    choices.push({ weight: 60, arbitrary: fc.constantFrom(...knownValues[propertyName]) });
  }
  return fc.oneof(...choices);
}

/**
 * Generates values that mostly match `zodSchema`, with boundary values and an occasional wrong node.
 * `knownValues` lists, by property name, values that get past a handler's lookups, such as existing ids.
 */
export function buildSchemaArbitrary(zodSchema, knownValues) {
  return buildNodeArbitrary(z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' }), knownValues);
}
