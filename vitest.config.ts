import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{domain,server,dev,chart}/**/__tests__/**/*.test.ts'],
    globalSetup: 'server/src/__tests__/support/globalSetup.ts',
    // No result may depend on the time zone of the machine.
    env: { TZ: 'America/Los_Angeles' },
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
})
