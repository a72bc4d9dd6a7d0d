import { defineConfig } from 'vitest/config';

const setupFiles = ['domain/src/testing/setup.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'], setupFiles } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['{server,app,dev}/**/*.test.ts'],
          setupFiles,
          globalSetup: 'dev/testing/global-setup.ts',
        },
      },
    ],
  },
});
