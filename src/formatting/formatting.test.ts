import {
  abbreviateName,
  formatAgeRange,
  formatCurrency,
  formatList,
  formatPhoneNumber,
  formatPrice,
  getInitials,
  getPhoneUri,
} from '.'

test.each([
  [8000, '$80.00'],
  [5, '$0.05'],
  [123456, '$1,234.56'],
  [-1500, '-$15.00'],
])('%i cents reads %s', (amountCents, expected) => {
  expect(formatCurrency(amountCents, 'USD')).toBe(expected)
})

test('a price of zero reads Free', () => {
  expect(formatPrice(0, 'USD')).toBe('Free')
})

test.each([
  [6, 12, 'Ages 6–12'],
  [14, null, 'Ages 14+'],
  [null, 5, 'Up to age 5'],
  [4, 4, 'Age 4'],
  [null, null, 'All ages'],
])('ages %s to %s read "%s"', (minAge, maxAge, expected) => {
  expect(formatAgeRange({ minAge, maxAge, minAgeMonths: null, maxAgeMonths: null })).toBe(expected)
})

test.each([
  [{ minAgeMonths: 6, maxAgeMonths: 18 }, 'Ages 6–18 months'],
  [{ minAge: 1, maxAgeMonths: 30 }, 'Ages 12–30 months'],
  [{ minAgeMonths: 6, maxAge: 3 }, 'Ages 6 months–3 years'],
  [{ minAgeMonths: 18 }, 'Ages 18 months+'],
  [{ maxAgeMonths: 18 }, 'Up to 18 months'],
])('limits %j read "%s"', (limits, expected) => {
  const noLimits = { minAge: null, maxAge: null, minAgeMonths: null, maxAgeMonths: null }

  expect(formatAgeRange({ ...noLimits, ...limits })).toBe(expected)
})

test.each([
  [['Dana'], 'Dana'],
  [['Dana', 'Ava'], 'Dana and Ava'],
  [['Dana', 'Ava', 'Theo'], 'Dana, Ava and Theo'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected)
})

test.each([
  ['Dana', 'D'],
  [' maría de la Cruz ', 'MC'],
  ['𠮷田', '𠮷'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})

test('an abbreviated name keeps the first name and the last initial', () => {
  expect(abbreviateName('Rosa Ortega')).toBe('Rosa O.')
})

test.each([
  ['312.555.0142', '(312) 555-0142'],
  ['+525512345678', '+52 55 1234 5678'],
  ['555', '555'],
])('the phone number %s reads %s', (text, expected) => {
  expect(formatPhoneNumber(text, 'US')).toBe(expected)
})

test.each([
  ['US', '(312) 555-0142', 'tel:+13125550142'],
  ['MX', '55 1234 5678', 'tel:+525512345678'],
])('a phone URI has the calling code of the region %s', (region, text, expected) => {
  expect(getPhoneUri(text, region)).toBe(expected)
})
