import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,client,server,dev}/test/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 10 } },
  },
});
