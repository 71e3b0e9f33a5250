import { defineConfig } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './support/chromium'

export default defineConfig({
  globalSetup: './support/buildPreview.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM_LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    { name: 'screenshots', testDir: './screenshots', timeout: 300_000 }
  ]
})
