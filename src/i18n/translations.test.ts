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
