import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns undefined when PATH has none, which makes Playwright use its own download. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter)
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  ).find(existsSync)
}
