import { defineConfig } from 'vitest/config';

const JOURNEYS = 'test/journeys/**/*.test.ts';

export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{core,server,src,dev,test}/**/*.test.ts'],
          exclude: [JOURNEYS],
        },
      },
      {
        extends: true,
        test: {
          name: 'journeys',
          include: [JOURNEYS],
          globalSetup: 'test/journeys/support/global-setup.ts',
          testTimeout: 300_000,
        },
      },
    ],
  },
});
