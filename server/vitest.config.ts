import { defaultExclude, defineConfig } from 'vitest/config';

const PRODUCTION_TESTS = ['tests/production*.test.ts'];

export default defineConfig({
  test: {
    // A zone that no test organization uses, so that a dependency on the host's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // Each test builds its own server and database, so files can share the loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['src/**/*.test.ts', 'tests/**/*.test.ts'],
          exclude: [...defaultExclude, ...PRODUCTION_TESTS],
        },
      },
      // A separate project, so that the server is compiled only for a run that includes these tests.
      {
        extends: true,
        test: {
          name: 'production',
          include: PRODUCTION_TESTS,
          globalSetup: 'tests/support/build-server.ts',
        },
      },
    ],
  },
});
