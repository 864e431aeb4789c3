// In JavaScript, because tsconfig.json keeps Node's types out of src.
import { spawnSync } from 'node:child_process'
import { expect, test } from '@jest/globals'

/** Lints `element` as app source and returns ESLint's report. */
function lintElement(element) {
  const args = ['eslint', '--stdin', '--stdin-filename', 'src/Sample.tsx']
  const input = `export const sample = ${element}`
  return spawnSync('npx', args, { input, encoding: 'utf8' }).stdout
}

test('ESLint refuses a Switch without a label', () => {
  expect(lintElement('<Switch value />')).toContain('A Switch needs accessibilityLabel')
})

test('ESLint refuses aria-label on a Switch', () => {
  expect(lintElement('<Switch aria-label="Reminders" />')).toContain('A phone ignores this prop')
})
