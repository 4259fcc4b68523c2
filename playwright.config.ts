import { defineConfig } from '@playwright/test'

import { launchOptions, PHONE } from '@/tests/support/browser/chromium'

export default defineConfig({
  testDir: 'tests',
  testMatch: '*.spec.ts',
  outputDir: 'out/browser-tests',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
})
