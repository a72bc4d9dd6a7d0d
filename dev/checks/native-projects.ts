import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { localeSchema } from '@triada/domain/i18n/locale';
import { PHONE_PROJECT_DIRECTORY, runExpo } from '../expo-cli';

const REPOSITORY_DIRECTORY = join(PHONE_PROJECT_DIRECTORY, '..');
const GENERATED_DIRECTORY_NAMES = new Set(['node_modules', 'android', 'ios', 'dist', '.expo']);

const EXPECTED_HEALTH_PERMISSIONS = ['READ', 'WRITE'].flatMap((access) =>
  ['DISTANCE', 'EXERCISE', 'WEIGHT'].map((dataType) => `android.permission.health.${access}_${dataType}`),
);
const REQUIRED_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];
const FORBIDDEN_USAGE_KEYS = ['NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'];

/** expo-dev-client adds this key, and strips it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, group]) => group ?? []).sort();
}

async function readGeneratedFile(directory: string, pathSuffix: string): Promise<string> {
  const paths = await readdir(directory, { recursive: true });
  const path = paths.find((candidate) => candidate.endsWith(pathSuffix));
  assert(path, `Prebuild wrote no file with pathSuffix=${pathSuffix}`);
  return readFile(join(directory, path), 'utf8');
}

async function checkAndroidProject(directory: string): Promise<void> {
  const manifest = await readGeneratedFile(directory, join('main', 'AndroidManifest.xml'));
  const permissions = listMatches(manifest, /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g);
  console.log(`android: ${permissions.join(', ')}`);

  assert.deepEqual(
    permissions.filter((name) => name.includes('.health.')),
    EXPECTED_HEALTH_PERMISSIONS,
  );
  assert(!permissions.includes('android.permission.RECORD_AUDIO'), 'The manifest requests RECORD_AUDIO');
  assert.match(manifest, /androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE/);
  assert.match(manifest, /android\.intent\.action\.VIEW_PERMISSION_USAGE/);
  assert.match(await readGeneratedFile(directory, 'gradle.properties'), /^android\.minSdkVersion=26$/m);
}

async function checkIosProject(directory: string): Promise<void> {
  const entitlements = await readGeneratedFile(directory, '.entitlements');
  const healthEntitlements = listMatches(entitlements, /<key>(.*healthkit.*)<\/key>\s*<true\/>/g);
  const infoPlist = await readGeneratedFile(directory, 'Info.plist');
  const usageKeys = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g).filter(
    (key) => key !== DEVELOPMENT_USAGE_KEY,
  );
  console.log(`ios: ${[...healthEntitlements, ...usageKeys].join(', ')}`);

  assert.deepEqual(healthEntitlements, ['com.apple.developer.healthkit']);
  for (const key of REQUIRED_USAGE_KEYS) assert(usageKeys.includes(key), `Info.plist lacks key=${key}`);
  for (const key of FORBIDDEN_USAGE_KEYS) assert(!usageKeys.includes(key), `Info.plist has key=${key}`);
  for (const locale of localeSchema.options) {
    const translations = await readGeneratedFile(directory, join(`${locale}.lproj`, 'InfoPlist.strings'));
    for (const key of usageKeys)
      assert(translations.includes(key), `key=${key} has no text for locale=${locale}`);
  }
}

// Prebuild edits its project, so it runs on a copy. The copy is inside the repository to resolve its modules.
await mkdir(join(REPOSITORY_DIRECTORY, '.cache'), { recursive: true });
const copyDirectory = await mkdtemp(join(REPOSITORY_DIRECTORY, '.cache', 'prebuild-'));
try {
  for (const workspace of ['app', 'domain']) {
    await cp(join(REPOSITORY_DIRECTORY, workspace), join(copyDirectory, workspace), {
      recursive: true,
      filter: (path) => !GENERATED_DIRECTORY_NAMES.has(basename(path)),
    });
  }
  const projectDirectory = join(copyDirectory, 'app');
  await runExpo(projectDirectory, ['prebuild', '--no-install'], { stdio: ['ignore', 'pipe', 'inherit'] });
  await checkAndroidProject(join(projectDirectory, 'android'));
  await checkIosProject(join(projectDirectory, 'ios'));
} finally {
  await rm(copyDirectory, { recursive: true, force: true });
}
