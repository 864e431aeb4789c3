// Builds the release bundle of each platform, compiles it to Hermes bytecode and checks the result.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js'

const OUTPUT_DIRECTORY = 'build'
const MAX_BYTECODE_BYTES = 7_500_000
const MIN_TIME_ZONE_RULE_YEARS = 2
const FORBIDDEN_SOURCE = /^(dev|e2e|src\/testing)\/|node_modules\/(react-native-web|react-dom)\//
// These bundles are inspected, never installed, so any HTTPS address will do.
const API_URL = process.env.FIELDHOUSE_API_URL ?? 'https://fieldhouse.invalid'

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}
const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform],
)

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // Xcode and Gradle also leave minification to hermesc.
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      env: { ...process.env, FIELDHOUSE_API_URL: API_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
}

function checkSources(sourceMapPath) {
  // Metro writes an index map with one section per module.
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  const sources = sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`)
  }
  const fontSource = sources.find((source) => source.endsWith('.ttf'))
  if (fontSource) {
    throw new Error(
      `${sourceMapPath} lists ${fontSource}, but the native projects include the fonts`,
    )
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  // As in a Gradle build, -output-source-map moves debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map']
  execFileSync(HERMESC, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' })
}

function checkSize(bytecodePath) {
  const { size } = statSync(bytecodePath)
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`)
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`)
  }
}

function checkTimeZoneRules() {
  // After its last bundled transition, a zone stays on one offset all year.
  const transitionTimes = moment.tz.names().flatMap((name) => moment.tz.zone(name).untils)
  const lastTransition = moment(Math.max(...transitionTimes.filter(Number.isFinite)))
  if (lastTransition.diff(moment(), 'years') < MIN_TIME_ZONE_RULE_YEARS) {
    throw new Error(`Upgrade moment-timezone: its bundled rules end in ${lastTransition.year()}`)
  }
}

checkTimeZoneRules()
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`)
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)
  buildBundle(platform, bundlePath)
  checkSources(`${bundlePath}.map`)
  compileBytecode(bundlePath, bytecodePath)
  checkSize(bytecodePath)
}
