import { startTestServer } from '@triada/dev/testing/test-server';
import { expect, test } from 'vitest';

const server = await startTestServer();

test.each([
  ['/legal/privacy/', 'es-MX', 404, 'Esta página no existe'],
  ['/invite/%E0', 'en-US', 400, 'Something went wrong'],
])('a browser that opens %s gets an error page in %s', async (path, language, status, title) => {
  const response = await fetch(`${server.url}${path}`, {
    headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8', 'accept-language': language },
  });

  expect(response.status).toBe(status);
  expect(await response.text()).toContain(`<h1>${title}</h1>`);
});

test('a client that does not request HTML gets the error code', async () => {
  const response = await fetch(`${server.url}/legal/privacy/`);
  expect(await response.json()).toEqual({ code: 'not_found' });
});
