import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PHONE_PROJECT_DIRECTORY, runExpo } from '../expo-cli';

const MAX_BUNDLE_BYTES = 9_000_000;
const TOOLING_PATH_PATTERN = /^\/(dev|e2e|bench)\/|^\/(app|domain)\/.*\/testing\//;

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`No Hermes bundle was built for platform=${platform}`);

  const { size } = await stat(join(bundleDirectory, bundleName));
  const sourceMap = await readFile(join(bundleDirectory, `${bundleName}.map`), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  // Proves that paths have the form that TOOLING_PATH_PATTERN assumes.
  if (!sources.includes('/app/index.tsx')) throw new Error('The source map does not list /app/index.tsx');
  const toolingSources = sources.filter((source) => TOOLING_PATH_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has size=${size}, over ${MAX_BUNDLE_BYTES}`);
}

const outputDirectory = await mkdtemp(join(tmpdir(), 'triada-bundles-'));
try {
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await runExpo(PHONE_PROJECT_DIRECTORY, args, {
    env: { EXPO_PUBLIC_API_URL: 'https://triada.example' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await checkBundle(outputDirectory, 'ios');
  await checkBundle(outputDirectory, 'android');
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
