import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { localeSchema } from '@triada/domain/i18n/locale';
import { getInvitePath } from '@triada/domain/invites/invite-code';
import { getLegalPath } from '@triada/domain/legal/documents';
import { PHONE_PROJECT_DIRECTORY, runExpo } from '../expo-cli';

const REPOSITORY_DIRECTORY = join(PHONE_PROJECT_DIRECTORY, '..');
const GENERATED_DIRECTORY_NAMES = new Set(['node_modules', 'android', 'ios', 'dist', '.expo']);

const BUILD_ENVIRONMENT = {
  APP_STORE_BUNDLE_ID: 'example.triada.ios',
  PLAY_PACKAGE_NAME: 'example.triada.play',
  PUBLIC_URL: 'https://triada.example',
};

const EXPECTED_PERMISSIONS = [
  ...['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'].map((name) => `android.permission.${name}`),
  ...['READ', 'WRITE'].flatMap((access) =>
    ['DISTANCE', 'EXERCISE', 'WEIGHT'].map((dataType) => `android.permission.health.${access}_${dataType}`),
  ),
  'com.android.vending.BILLING',
];
const HEALTH_PRIVACY_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];
const EXPECTED_USAGE_KEYS = ['Camera', 'HealthShare', 'HealthUpdate', 'PhotoLibraryAdd', 'PhotoLibrary'].map(
  (name) => `NS${name}UsageDescription`,
);

/** expo-dev-client adds this key, and strips it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, group]) => group ?? []).sort();
}

function assertIncludes(contents: string, expectedText: string): void {
  assert(contents.includes(expectedText), `A generated file lacks expectedText=${expectedText}`);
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

  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  assertIncludes(manifest, 'android:allowBackup="false"');
  assertIncludes(manifest, 'android:autoVerify="true"');
  assertIncludes(manifest, `android:host="triada.example" android:pathPrefix="${getInvitePath('')}"`);
  assertIncludes(manifest, '@drawable/notification_icon');
  assertIncludes(await readGeneratedFile(directory, 'ic_launcher.xml'), '<monochrome');
  assertIncludes(
    await readGeneratedFile(directory, join('app', 'build.gradle')),
    BUILD_ENVIRONMENT.PLAY_PACKAGE_NAME,
  );

  const mainActivity = await readGeneratedFile(directory, 'MainActivity.kt');
  assertIncludes(mainActivity, `"triada://${getLegalPath('privacy')}"`);
  for (const action of HEALTH_PRIVACY_ACTIONS) {
    assertIncludes(manifest, action);
    assertIncludes(mainActivity, action);
  }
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
  assert.deepEqual(usageKeys, EXPECTED_USAGE_KEYS);
  assertIncludes(entitlements, 'applinks:triada.example');
  assertIncludes(
    await readGeneratedFile(directory, 'project.pbxproj'),
    BUILD_ENVIRONMENT.APP_STORE_BUNDLE_ID,
  );
  assertIncludes(await readGeneratedFile(directory, 'AppDelegate.swift'), 'isExcludedFromBackup = true');
  assertIncludes(await readGeneratedFile(directory, 'SplashScreen.storyboard'), 'SplashScreenLogo');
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
  await runExpo(projectDirectory, ['prebuild', '--no-install'], {
    env: BUILD_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await checkAndroidProject(join(projectDirectory, 'android'));
  await checkIosProject(join(projectDirectory, 'ios'));
} finally {
  await rm(copyDirectory, { recursive: true, force: true });
}
