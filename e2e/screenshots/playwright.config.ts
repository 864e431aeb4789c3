import { resolve } from 'node:path'

import { defineConfig } from '@playwright/test'

import baseConfig from '../../playwright.config'

const projectDirectory = resolve(__dirname, '../..')

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 900_000,
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: resolve(projectDirectory, server.cwd ?? '.') })),
})
