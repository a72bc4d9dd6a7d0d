import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { createCertificateAuthority } from '../../features/subscriptions/testing/certificate-authority';
import { createConfiguredStores } from './configured-stores';

// These stores have the real addresses, so the tests call none of their methods that make a request.

const directory = await mkdtemp(join(tmpdir(), 'triada-stores-'));
afterAll(() => rm(directory, { recursive: true }));

async function writeSettingsFile(fileName, content) {
  await writeFile(join(directory, fileName), content);
  return join(directory, fileName);
}

test('App Store settings create only that store, with the key from its file', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const stores = await createConfiguredStores({
    APP_STORE_BUNDLE_ID: 'com.example.triada',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'KEY',
    APP_STORE_KEY_FILE: await writeSettingsFile(
      'key.p8',
      privateKey.export({ type: 'pkcs8', format: 'pem' }),
    ),
    APP_STORE_ROOT_CERTIFICATE_FILES: await writeSettingsFile(
      'root.cer',
      createCertificateAuthority().rootCertificate,
    ),
  });

  const { payload } = await jwtVerify(stores.apple.signTrialRefusal('amb_basic', '1'), publicKey);
  expect(payload).toMatchObject({ iss: 'issuer', bid: 'com.example.triada' });
  expect(stores.google).toBeUndefined();
});

test('Google Play settings create only that store', async () => {
  const serviceAccount = JSON.stringify({ client_email: 'api@triada.example', private_key: 'unused' });
  const stores = await createConfiguredStores({
    PLAY_PACKAGE_NAME: 'com.example.triada',
    PLAY_SERVICE_ACCOUNT_FILE: await writeSettingsFile('service-account.json', serviceAccount),
    PLAY_PUSH_AUDIENCE: 'triada',
    PLAY_PUSH_EMAIL: 'push@triada.example',
  });
  expect(stores).toEqual({ apple: undefined, google: expect.any(Object) });
});

test('incomplete settings are an error that names the missing variables', async () => {
  await expect(createConfiguredStores({ PLAY_PUSH_AUDIENCE: 'triada' })).rejects.toThrow(
    'PLAY_SERVICE_ACCOUNT_FILE',
  );
});

test('the app identifiers that invite links need create no store', async () => {
  const stores = await createConfiguredStores({
    APP_STORE_BUNDLE_ID: 'com.example.triada',
    APP_STORE_APP_ID: '1234',
    PLAY_PACKAGE_NAME: 'com.example.triada',
  });
  expect(stores).toEqual({ apple: undefined, google: undefined });
});
