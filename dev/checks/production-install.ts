import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createApiClient } from '@triada/app/api/api-client';
import { sendRequest } from '@triada/app/api/send-request';
import { createPhotoClient } from '@triada/app/features/photos/photo-client';
import { sendCodeEndpoint, signUpEndpoint } from '@triada/domain/accounts/endpoints';
import { createMealPlanEndpoint } from '@triada/domain/meal-plans/endpoints';
import { syncEndpoint } from '@triada/domain/sync/protocol';
import { execa } from 'execa';
import { runWithCleanup } from '../cleanup';
import { createEmptyDatabase } from '../database/temporary-databases';
import { buildOnboardingChanges, buildPhotoChange } from '../devices/sample-changes';
import { DEV_PASSWORD } from '../server/create-account';
import { buildDevEnvironment } from '../server/dev-server';
import { readEmailCode, startInbox, type Inbox } from '../server/inbox';
import { findFreePort, startServerProcess, waitUntilListening } from '../server/server-process';
import { createImage, readImageMetadata } from '../testing/images';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const RELEASE_PATHS = ['package.json', 'package-lock.json', '.npmrc', 'domain', 'server'];
const EXCLUDED_PATH_PATTERN = /node_modules|\/testing$|\.test\.ts$/;

/** Follows the deployment steps of docs/operating.md. */
async function installRelease(releaseDirectory: string): Promise<void> {
  for (const path of RELEASE_PATHS) {
    await cp(join(PROJECT_DIRECTORY, path), join(releaseDirectory, path), {
      recursive: true,
      filter: (source) => !EXCLUDED_PATH_PATTERN.test(relative(PROJECT_DIRECTORY, source)),
    });
  }
  await execa('npm', ['ci', '--omit=dev', '--workspace=server', '--prefer-offline', '--no-audit'], {
    cwd: releaseDirectory,
  });

  const unexpectedPackages = ['@triada/dev', '@triada/app', 'expo', 'vitest'].filter((name) =>
    existsSync(join(releaseDirectory, 'node_modules', name)),
  );
  assert.deepEqual(unexpectedPackages, []);
}

async function checkUserJourney(apiUrl: string, inbox: Inbox): Promise<void> {
  const apiConnection = { apiUrl, fetch };
  const email = 'rosa@example.com';
  await sendRequest(apiConnection, sendCodeEndpoint, { input: { email, purpose: 'sign_up', locale: 'es' } });
  const user = await sendRequest(apiConnection, signUpEndpoint, {
    input: { email, code: readEmailCode(inbox, email), password: DEV_PASSWORD, name: 'Rosa' },
  });
  const api = createApiClient({ ...user, apiConnection });

  const photoId = randomUUID();
  const changes = [...buildOnboardingChanges(), buildPhotoChange(photoId)];
  await api.callEndpoint(syncEndpoint, { input: { cursor: null, saves: [{ id: randomUUID(), changes }] } });
  const { records } = await api.callEndpoint(syncEndpoint, { input: { cursor: null, saves: [] } });
  assert.equal(records.length, changes.length);

  const plan = await api.callEndpoint(createMealPlanEndpoint, {});
  assert.ok(plan.monday.length > 0);

  const photoClient = createPhotoClient(apiConnection, api, user.account.id);
  await photoClient.uploadPhoto(photoId, new Uint8Array(await createImage(400, 300).jpeg().toBuffer()));
  const { width } = await readImageMetadata(await photoClient.downloadPhoto(photoId, 'full'));
  assert.equal(width, 400);
}

await runWithCleanup(async (addCleanup) => {
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'triada-release-'));
  addCleanup(() => rm(releaseDirectory, { recursive: true, force: true }));
  await installRelease(releaseDirectory);

  const database = await createEmptyDatabase();
  addCleanup(database.drop);
  const inbox = await startInbox();
  addCleanup(inbox.close);

  const AI_PORT = await findFreePort();
  const AI_URL = `http://127.0.0.1:${AI_PORT}`;
  const aiProcess = execa('npm', ['run', 'ai'], {
    cwd: PROJECT_DIRECTORY,
    // A directory with no model, so that this check downloads none.
    env: { AI_PORT, PLATE_MODEL_DIRECTORY: releaseDirectory },
    stdio: 'inherit',
    reject: false,
  });
  addCleanup(() => aiProcess.kill() && aiProcess);
  await waitUntilListening(AI_URL, aiProcess);

  const dataDirectory = join(releaseDirectory, 'data');
  await mkdir(dataDirectory);
  const environment = buildDevEnvironment(database.url, dataDirectory, inbox);
  const server = await startServerProcess(
    { ...environment, AI_URL },
    { command: ['npm', 'start'], workingDirectory: releaseDirectory },
  );
  addCleanup(server.stop);

  await checkUserJourney(server.url, inbox);
  assert.equal((await server.stop('SIGTERM')).exitCode, 0);
  await assert.rejects(fetch(server.url));
  console.log(
    'A production-only install served sign-up, sync, a meal plan and a photo, and shut down cleanly.',
  );
});
