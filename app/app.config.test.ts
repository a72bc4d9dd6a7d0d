import { expect, test, vi } from 'vitest';

const BUILD_ENVIRONMENT = {
  EAS_BUILD: 'true',
  EAS_BUILD_PROFILE: 'production',
  APP_STORE_BUNDLE_ID: 'example.triada.ios',
  PLAY_PACKAGE_NAME: 'example.triada.play',
  PUBLIC_URL: 'https://triada.example',
  EXPO_PUBLIC_API_URL: 'https://triada.example',
  EXPO_PUBLIC_OPERATOR_NAME: 'Luna',
  EXPO_PUBLIC_OPERATOR_ADDRESS: 'Calle 5',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'luna@triada.example',
};

async function loadConfig(overrides) {
  for (const [name, value] of Object.entries({ ...BUILD_ENVIRONMENT, ...overrides })) vi.stubEnv(name, value);
  vi.resetModules();
  return (await import('./app.config')).default;
}

test.each([
  ['PLAY_PACKAGE_NAME', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://triada.example'],
  ['EXPO_PUBLIC_API_URL', 'https://triada.example/'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'Luna <luna@triada.example>'],
])('a release build stops if %s is %s', async (name, value) => {
  await expect(loadConfig({ [name]: value })).rejects.toThrow(name);
});

test.each([
  ['production', 'https://triada.example'],
  ['development', 'http://laptop.example:3000'],
])('the %s profile accepts the API at %s', async (EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL) => {
  const config = await loadConfig({ EAS_BUILD_PROFILE, EXPO_PUBLIC_API_URL });
  expect(config.android.package).toBe('example.triada.play');
});
