// Prepares the development database, then runs every development process concurrently.
import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import concurrently from 'concurrently'

import { apiPort, metroPort, previewPort } from './ports.mjs'

const PYTHON = '.venv/bin/python'

function runPython(args, stdio) {
  return spawnSync(PYTHON, args, { cwd: 'server', stdio }).status === 0
}

function printAddressesAndLogins() {
  console.log(`
  Preview      http://localhost:${previewPort}
  API          http://localhost:${apiPort}
  Back office  http://localhost:${apiPort}/admin
  Metro        http://localhost:${metroPort}
`)
  console.table(JSON.parse(readFileSync('dev/accounts.json', 'utf8')))
}

if (!runPython(['-c', 'import fastapi'], 'ignore')) {
  console.error("The server's packages are missing: install them with the command in README.md.")
  process.exit(1)
}
if (!runPython(['-m', 'dev.prepare', ...process.argv.slice(2)], 'inherit')) process.exit(1)

printAddressesAndLogins()

const { result } = concurrently(
  [
    { name: 'api', command: `${PYTHON} -m dev.api`, cwd: 'server' },
    { name: 'worker', command: `${PYTHON} -m dev.worker`, cwd: 'server' },
    { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
    { name: 'preview', command: 'vite --config dev/vite.config.mts' },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
)
await result.catch(() => process.exit(1))
