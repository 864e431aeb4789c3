import { parsePhoneNumberFromString } from 'libphonenumber-js'

/** The country of a number that is typed without a calling code. */
const DEFAULT_COUNTRY = 'US'

export function isValidPhoneNumber(text: string): boolean {
  return parsePhoneNumberFromString(text, DEFAULT_COUNTRY)?.isValid() ?? false
}

/** "(312) 555-0142", or the international format abroad. Invalid input is returned unchanged. */
export function formatPhoneNumber(text: string): string {
  const phoneNumber = parsePhoneNumberFromString(text, DEFAULT_COUNTRY)
  if (!phoneNumber?.isValid()) {
    return text
  }
  return phoneNumber.format(phoneNumber.country === DEFAULT_COUNTRY ? 'NATIONAL' : 'INTERNATIONAL')
}

export function getPhoneUri(text: string): string {
  return (
    parsePhoneNumberFromString(text, DEFAULT_COUNTRY)?.getURI() ?? `tel:${encodeURIComponent(text)}`
  )
}
