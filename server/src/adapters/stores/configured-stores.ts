import { readFile } from 'node:fs/promises';
import { difference } from 'es-toolkit';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';
import { parseEnvironment, type Environment } from '../../config';
import type { Store, Stores } from '../../ports/store';

const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const appleSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_KEY_FILE: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE_FILES: z.string().min(1),
});

const googleSettingsSchema = z.object({
  PLAY_PACKAGE_NAME: z.string().min(1),
  PLAY_SERVICE_ACCOUNT_FILE: z.string().min(1),
  PLAY_PUSH_AUDIENCE: z.string().min(1),
  PLAY_PUSH_EMAIL: z.email(),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Invite links use these too, so they alone don't enable a store. */
const APP_IDENTIFIER_NAMES = ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'PLAY_PACKAGE_NAME'];

/** Returns undefined if none of the store's credentials is set. Otherwise all of `schema` is required. */
function parseOptionalSettings<Schema extends z.ZodObject>(
  schema: Schema & z.ZodType<z.output<Schema>>,
  environment: Environment,
): z.output<Schema> | undefined {
  const credentialNames = difference(Object.keys(schema.shape), APP_IDENTIFIER_NAMES);
  const isConfigured = credentialNames.some((name) => environment[name]);
  return isConfigured ? parseEnvironment<z.output<Schema>>(schema, environment) : undefined;
}

async function configureAppStore(environment: Environment): Promise<Store | undefined> {
  const settings = parseOptionalSettings(appleSettingsSchema, environment);
  if (!settings) return undefined;

  const { createAppStore } = await import('./app-store');
  const certificatePaths = settings.APP_STORE_ROOT_CERTIFICATE_FILES.split(',');
  return createAppStore({
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appAppleId: settings.APP_STORE_APP_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    signingKey: await readFile(settings.APP_STORE_KEY_FILE, 'utf8'),
    rootCertificates: await Promise.all(certificatePaths.map((path) => readFile(path.trim()))),
    enableOnlineChecks: true,
  });
}

async function configureGooglePlay(environment: Environment): Promise<Store | undefined> {
  const settings = parseOptionalSettings(googleSettingsSchema, environment);
  if (!settings) return undefined;

  const { createGooglePlay, createServiceAccountClient } = await import('./google-play');
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(await readFile(settings.PLAY_SERVICE_ACCOUNT_FILE, 'utf8')),
  );
  return createGooglePlay({
    packageName: settings.PLAY_PACKAGE_NAME,
    authClient: createServiceAccountClient(serviceAccount.client_email, serviceAccount.private_key),
    push: {
      audience: settings.PLAY_PUSH_AUDIENCE,
      email: settings.PLAY_PUSH_EMAIL,
      getKey: createRemoteJWKSet(GOOGLE_KEYS_URL),
    },
  });
}

/** Creates the stores that have settings. Each store's library is large, so it loads only if it is needed. */
export async function createConfiguredStores(environment: Environment): Promise<Stores> {
  return { apple: await configureAppStore(environment), google: await configureGooglePlay(environment) };
}
