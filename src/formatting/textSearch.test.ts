import foldedTexts from '../testing/foldedTexts.json'
import { foldText, matchesSearch } from './textSearch'

test.each(foldedTexts)('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected)
})

test.each([
  ['O’Connell', "Liam O'Connell"],
  ['obrien', 'Nora O’Brien'],
  ['jose', 'José Núñez'],
  ['Mehta Anika', 'Anika Mehta'],
  ['Mehta, Anika', 'Anika Mehta'],
  ['Priya N.', 'Priya Nair'],
  ['mary-jane', 'Mary Jane Lee'],
  ['mary jane', 'Mary-Jane Lee'],
  [' ', 'Sukarno'],
])('"%s" finds %s', (searchText, name) => {
  expect(matchesSearch(name, searchText)).toBe(true)
})

test.each([
  ['Priya N.', 'Priya Anand'],
  ['Anika Shah', 'Anika Mehta'],
])('"%s" does not find %s', (searchText, name) => {
  expect(matchesSearch(name, searchText)).toBe(false)
})
