import { defineConfig } from 'vitest/config';

const globalSetup = 'dev/testing/global-setup.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    restoreMocks: true,
    unstubEnvs: true,
    setupFiles: ['domain/src/testing/setup.ts'],
    // Without isolation, a worker imports the server and the food table once. The app's tests mock modules.
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,dev}/**/*.test.ts'],
          isolate: false,
          globalSetup,
          setupFiles: ['dev/testing/file-setup.ts'],
        },
      },
      { extends: true, test: { name: 'app', include: ['app/**/*.test.ts'], globalSetup } },
    ],
  },
});
