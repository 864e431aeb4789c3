import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/findChromium'

export const apiPort = process.env.E2E_API_PORT ?? '8100'
const previewPort = process.env.E2E_PREVIEW_PORT ?? '5273'
const env = { API_PORT: apiPort, PREVIEW_PORT: previewPort }
const viteOptions = '--config dev/vite.config.mts --logLevel error'

export const previewServer = {
  command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
  env,
  url: `http://localhost:${previewPort}`,
  timeout: 300_000,
}

// The timeouts allow for a slow CI machine.
export default defineConfig({
  testDir: 'e2e',
  // Each of these directories has its own configuration.
  testIgnore: ['**/e2e/production/**', '**/e2e/screenshots/**'],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: availableParallelism() >= 4 ? 3 : 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: `http://localhost:${previewPort}`,
    // Prevents a screenshot or a click from landing in the middle of an animation.
    contextOptions: { reducedMotion: 'reduce' },
    // Without a graphics card, Chromium's emulated GPU is slower than its software compositor.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Far from the branches' zone, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev.e2e',
      cwd: 'server',
      env,
      url: `http://127.0.0.1:${apiPort}/healthz`,
      timeout: 300_000,
    },
    previewServer,
  ],
})
