import moment from 'moment'
import { i18n } from '.'
import { en } from './en'
import { es } from './es'

/** Maps each dotted key to the sorted names of its placeholders. */
function listPlaceholders(resource: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(resource).map(([key, value]) =>
    typeof value === 'string'
      ? { [prefix + key]: [...new Set(value.match(/(?<={{)\w+/g))].sort() }
      : listPlaceholders(value, `${prefix}${key}.`),
  )
  return Object.assign({}, ...entries)
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en))
})

test('dates follow the language', async () => {
  await i18n.changeLanguage('es')

  expect(moment.utc('2027-01-12').format('dddd')).toBe('martes')
})

test.each([
  ['1:30 PM', 'Yoga empieza a la 1:30 PM'],
  ['10:30 AM', 'Yoga empieza a las 10:30 AM'],
])('the Spanish article agrees with the time %s', (time, expected) => {
  expect(i18n.getFixedT('es', 'notifications')('reminderTitle', { title: 'Yoga', time })).toBe(
    expected,
  )
})

test.each([
  ['Theo', 'Ava y Theo'],
  ['Isabel', 'Ava e Isabel'],
  ['Hilda', 'Ava e Hilda'],
  ['hielo', 'Ava y hielo'],
])('the Spanish conjunction agrees with %s', (lastItem, expected) => {
  expect(i18n.getFixedT('es')('list.conjunction', { items: 'Ava', lastItem })).toBe(expected)
})

test.each([
  [1, '1 año'],
  [9, '9 años'],
])('the Spanish age %i reads "%s"', (count, expected) => {
  expect(i18n.getFixedT('es')('ages.exact', { count })).toBe(expected)
})
