import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,src,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
  },
});
