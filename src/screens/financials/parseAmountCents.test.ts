import { parseAmountCents } from './parseAmountCents'

test.each([
  ['20', 2000],
  ['20.5', 2050],
  ['19.99', 1999],
  ['20,50', 2050],
  [' .75 ', 75],
])('parses "%s" as %d cents', (text, expected) => {
  expect(parseAmountCents(text)).toBe(expected)
})

test.each(['', '.', '-5', '1,000', '20.505', '1e3'])('rejects "%s"', (text) => {
  expect(parseAmountCents(text)).toBeNull()
})
