import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mapValues, sortBy } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';

/** Reads come first and deletions last, so that no request removes what a later one could have leaked. */
const METHOD_ORDER = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

/** Runs `startServer`, and returns its result with every route that it registered. */
export async function captureRoutes(startServer) {
  const routes = [];
  const observeRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      routes.push(...[method].flat().map((singleMethod) => ({ method: singleMethod, url, schema })));
    });
  subscribe('fastify.initialization', observeRoutes);
  const server = await startServer();
  unsubscribe('fastify.initialization', observeRoutes);

  const productRoutes = routes.filter(
    ({ method, url }) => METHOD_ORDER.includes(method) && !url.startsWith('/dev/'),
  );
  return { server, routes: sortBy(productRoutes, [({ method }) => METHOD_ORDER.indexOf(method)]) };
}

/** Builds a value for a JSON Schema from `values`, by property name. Any other UUID is `values.userId`. */
function buildValue(schema, values, propertyName?) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants)
    return buildValue(variants.find(({ type }) => type === 'null') ?? variants[0], values, propertyName);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;

  const instant = new Date().toISOString();
  const valuesByFormat = { uuid: values.userId, date: instant.slice(0, 10), 'date-time': instant };
  switch (schema.type) {
    case 'object':
      return mapValues(schema.properties ?? {}, (property, name) => buildValue(property, values, name));
    case 'array':
      return Array(schema.minItems ?? 0).fill(buildValue(schema.items ?? {}, values));
    case 'string':
      return values[propertyName] ?? valuesByFormat[schema.format] ?? '2'.repeat(schema.minLength ?? 1);
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return null;
  }
}

function buildInput(zodSchema, values) {
  return zodSchema && buildValue(z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' }), values);
}

/** Builds the options of `fastify.inject` for a route, with `values` wherever the route accepts them. */
export function buildRequest({ method, url, schema }, values) {
  const params = buildInput(schema.params, values) ?? values;
  return {
    method,
    url: url.replace(/:(\w+)/g, (_match, name) => params[name] ?? values.userId),
    query: buildInput(schema.querystring, values),
    body: buildInput(schema.body, values),
  };
}

/** Decodes a response body. For a zip archive or a workbook, joins the names and contents of its entries. */
export function extractText(bytes) {
  const text = strFromU8(bytes);
  if (!text.startsWith('PK')) return text;
  return Object.entries(unzipSync(bytes))
    .map(([name, entryBytes]) => `${name}\n${extractText(entryBytes)}`)
    .join('\n');
}
