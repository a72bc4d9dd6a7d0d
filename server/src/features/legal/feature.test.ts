import { EXAMPLE_OPERATOR } from '@triada/dev/example-operator';
import { startTestServer } from '@triada/dev/testing/test-server';
import { LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS } from '@triada/domain/legal/documents';
import { describe, expect, test } from 'vitest';

const server = await startTestServer({
  environment: {
    OPERATOR_NAME: 'Luna & <Sol>',
    OPERATOR_ADDRESS: 'Calle 5',
    SUPPORT_EMAIL: 'luna@example.com',
  },
});

async function fetchPage(name, locale) {
  return (await server.fastify.inject({ url: `/legal/${name}`, headers: { 'accept-language': locale } }))
    .body;
}

describe.each(['es', 'en'])('in %s', (locale) => {
  test.each(LEGAL_DOCUMENT_NAMES)('%s is served to a visitor', async (name) => {
    expect(await fetchPage(name, locale)).toContain(`<h1>${LEGAL_DOCUMENTS[name][locale].title}</h1>`);
  });

  test.each(['privacy', 'terms', 'support'])('%s names the configured operator, as text', async (name) => {
    const page = await fetchPage(name, locale);
    for (const text of ['Luna &amp; &lt;Sol&gt;', 'Calle 5', 'mailto:luna@example.com'])
      expect(page).toContain(text);
  });
});

test.each(LEGAL_DOCUMENT_NAMES)('%s has the same structure in both languages', (name) => {
  const getOutline = (locale) =>
    LEGAL_DOCUMENTS[name][locale]
      .listSections(EXAMPLE_OPERATOR)
      .map(({ paragraphs, links }) => [paragraphs.length, links]);
  expect(getOutline('es')).toEqual(getOutline('en'));
});
