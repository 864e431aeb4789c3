// Reads a JSON array of `GET /sync` responses from stdin and saves each as the app does. Prints the
// bytes that the last one writes, and the size of its largest value.
import { json } from 'node:stream/consumers'
import { runnerImport } from 'vite'

const { module } = await runnerImport('./src/redux/storage/entryFormat.ts')

let savedEntries = {}
let byteCounts = []
for (const [index, { digests, ...parts }] of (await json(process.stdin)).entries()) {
  const receivedAt = Object.keys(parts).map((name) => [name, Date.now() + index])
  const entries = { ...savedEntries, receivedAt: { value: Object.fromEntries(receivedAt) } }
  for (const [name, digest] of Object.entries(digests))
    entries[name] = { value: parts[name], digest }
  byteCounts = module
    .listChanges(savedEntries, entries, 1)
    .map(({ text }) => Buffer.byteLength(text ?? ''))
  savedEntries = entries
}

console.log(
  JSON.stringify({
    writtenByteCount: byteCounts.reduce((sum, count) => sum + count, 0),
    largestByteCount: Math.max(...byteCounts),
  }),
)
