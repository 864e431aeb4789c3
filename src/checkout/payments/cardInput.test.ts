import { formatCardNumber, formatExpiry, isValidSecurityCode, parseExpiry } from './cardInput'

test.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['55555555555544449', '5555 5555 5555 4444'],
])('formats the card number "%s" as "%s"', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected)
})

test.each([
  ['1', '1'],
  ['8', '08'],
  ['122', '12/2'],
  ['12/', '12'],
  ['1/29', '01/29'],
  ['8/2029', '08/2029'],
])('formats the expiry "%s" as "%s"', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected)
})

const nextYear = new Date().getFullYear() + 1

test.each([`08/${nextYear % 100}`, `08/${nextYear}`])('parses the expiry %s', (expiry) => {
  expect(parseExpiry(expiry)).toEqual({ expMonth: 8, expYear: nextYear })
})

test.each([
  ['123', '4242 4242 4242 4242', true],
  ['123', '3782 822463 10005', false],
  ['1234', '3782 822463 10005', true],
])('validates the security code %s for the card %s as %s', (securityCode, number, expected) => {
  expect(isValidSecurityCode(securityCode, number)).toBe(expected)
})
