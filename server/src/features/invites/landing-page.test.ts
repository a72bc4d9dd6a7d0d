import { createCoach } from '@triada/dev/server/relationships';
import { startTestServer } from '@triada/dev/testing/test-server';
import { expect, test } from 'vitest';

const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'TEAM123456',
    APP_STORE_BUNDLE_ID: 'com.example.ios',
    APP_STORE_APP_ID: '1234',
    PLAY_PACKAGE_NAME: 'com.example.android',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(','),
  },
});
const { inviteCode } = await createCoach(server, { name: 'Lupita <b>' });

function getPage(path, language = '') {
  return server.fastify.inject({ url: path, headers: { 'accept-language': language } });
}

test('the page shows a code typed in lower case in upper case', async () => {
  expect((await getPage(`/invite/${inviteCode.toLowerCase()}`)).body).toContain(`>${inviteCode}<`);
});

test("the coach's name stays text", async () => {
  const { body } = await getPage(`/invite/${inviteCode}`);
  expect(body).toContain('Lupita &lt;b&gt;');
  expect(body).not.toContain('<b>');
});

test.each([
  ['', '', 'te invitó'],
  ['', 'en-US,en;q=0.9,es;q=0.8', 'invited you'],
  ['', 'fr,es-MX;q=0.9,en;q=0.8', 'te invitó'],
  ['?lang=en', 'es-MX', 'invited you'],
  ['?lang=fr', 'en', 'invited you'],
])('query "%s" with Accept-Language "%s" gives "%s"', async (query, language, expectedText) => {
  expect((await getPage(`/invite/${inviteCode}${query}`, language)).body).toContain(expectedText);
});

test('the store buttons use the settings, and pass the code as the install referrer', async () => {
  const { body } = await getPage(`/invite/${inviteCode}`);
  expect(body).toContain(`details?id=com.example.android&amp;referrer=invite%3D${inviteCode}"`);
  expect(body).toContain('https://apps.apple.com/app/id1234');
});

test.each(['ABCD2345', 'short', '%00'])('the invalid code %s gets a page with status 404', async (code) => {
  const { statusCode, body } = await getPage(`/invite/${code}`);
  expect(statusCode).toBe(404);
  expect(body).toContain('Esta invitación no funciona');
});

test("Apple's link file names the app and only the invite paths", async () => {
  expect((await getPage('/.well-known/apple-app-site-association')).json()).toEqual({
    applinks: { details: [{ appIDs: ['TEAM123456.com.example.ios'], components: [{ '/': '/invite/*' }] }] },
  });
});

test("Android's link file names the package and each certificate", async () => {
  const [{ target }] = (await getPage('/.well-known/assetlinks.json')).json();
  expect(target).toMatchObject({
    package_name: 'com.example.android',
    sha256_cert_fingerprints: FINGERPRINTS,
  });
});
