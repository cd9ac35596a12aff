import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_DATABASE_URL;
const server = { include: ['server/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 };

// No date rule may depend on where the phone or server stands.
const timeZones = ['Europe/Paris', 'UTC', 'America/Los_Angeles'];

export default defineConfig({
  test: {
    // Loading the server and compiling PGlite anew for each file would double the run.
    isolate: false,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    projects: [
      ...timeZones.map((TZ) => ({
        extends: true,
        test: {
          name: `core ${TZ}`,
          include: ['core/**/*.test.ts'],
          env: { TZ },
          testTimeout: 60_000,
        },
      })),
      {
        extends: true,
        test: {
          ...server,
          name: 'embedded',
          env: { TZ: 'America/Los_Angeles' },
          globalSetup: 'server/test/global-setup.ts',
        },
      },
      ...(postgresUrl
        ? [{ extends: true, test: { ...server, name: 'postgres', provide: { postgresUrl } } }]
        : []),
    ],
  },
});
