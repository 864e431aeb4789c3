import { defineConfig } from '@playwright/test'

import baseConfig, { previewServer } from '../../playwright.config'

// The test starts the production API itself, on the port to which the preview forwards requests.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 420_000,
  webServer: { ...previewServer, cwd: '../..' },
})
