import { readFileSync } from 'node:fs'

import { expect, test } from '@playwright/test'

import { scenarios } from './scenarios'

const NAVIGATOR_PATHS = [
  'src/navigation/OutdatedAppNavigator.tsx',
  'src/navigation/RootStack.tsx',
  'src/navigation/tabs.tsx',
]

function listNavigatorRoutes(): string[] {
  const source = NAVIGATOR_PATHS.map((path) => readFileSync(path, 'utf8')).join()
  return [...source.matchAll(/Stack\.Screen\s+name="(\w+)"/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'Tabs')
}

test('the catalogue has a view of every navigator route', () => {
  const catalogueRoutes = scenarios.flatMap(({ views }) =>
    views.flatMap(({ route }) => route ?? []),
  )

  expect(new Set(catalogueRoutes)).toEqual(new Set(listNavigatorRoutes()))
})
