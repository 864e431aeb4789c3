import { mergeEdits } from './mergeEdits'

test.each<[string, unknown, unknown, unknown, unknown]>([
  ['different fields', { a: 1, b: 1 }, { a: 2, b: 1 }, { a: 1, b: 3 }, { a: 2, b: 3 }],
  ['one field, in favor of the local edit', { a: 1 }, { a: 2 }, { a: 3 }, { a: 2 }],
  ['two added entries', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'b', 'c']],
  ['an entry that both added', [], ['a '], ['a'], ['a ']],
  ['a local removal and a remote addition', ['a'], [], ['a', 'b'], ['b']],
  ['a local addition and a remote removal', ['a'], ['a', 'b'], [], ['b']],
  ['edits of different entries', ['a', 'b'], ['A', 'b'], ['a', 'B'], ['A', 'B']],
  ['two edits of one entry, by keeping both', ['a'], ['b'], ['c'], ['b', 'c']],
])('merges %s', (_description, base, local, remote, expected) => {
  expect(mergeEdits(base, local, remote)).toEqual(expected)
})
