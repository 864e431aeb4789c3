import type { MigrationManifest } from 'redux-persist'

import { splitListPagesEndpoint } from './splitListPagesEndpoint'

// Stored state starts at version 1. When a stored slice or an API response that is kept offline
// changes shape, add a function under the next version number that converts the previous version.

export const rootMigrations: MigrationManifest = { 2: splitListPagesEndpoint }

export const encryptedMigrations: MigrationManifest = {}

export const revocationMigrations: MigrationManifest = {}
