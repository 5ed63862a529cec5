import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    // Neither UTC nor the city's zone, so that a use of local time fails.
    env: { TZ: 'America/Los_Angeles' },
    // These only end a hang. A busy machine needs over 20 s to start a process.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
