// babel.config.js inlines this variable, and fails a release build unless it is an HTTPS URL.
declare const process: { env: { FIELDHOUSE_API_URL?: string } }

const DEVELOPMENT_API_URL = 'http://localhost:8000'

export const API_URL = (process.env.FIELDHOUSE_API_URL || DEVELOPMENT_API_URL).replace(/\/+$/, '')
