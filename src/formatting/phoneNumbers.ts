import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js'

/** The profile's `phoneRegion`: the country of a number that has no calling code. */
type PhoneRegion = string | null

function parsePhoneNumber(text: string, region: PhoneRegion) {
  return parsePhoneNumberFromString(text, region && isSupportedCountry(region) ? region : undefined)
}

/** Checks only the length, as the server does, so that a new area code is accepted. */
export function isPossiblePhoneNumber(text: string, region: PhoneRegion): boolean {
  return parsePhoneNumber(text, region)?.isPossible() ?? false
}

/** Formats typed text; the API's numbers are already formatted. Invalid text is unchanged. */
export function formatPhoneNumber(text: string, region: PhoneRegion): string {
  const phoneNumber = parsePhoneNumber(text, region)
  if (!phoneNumber?.isValid()) {
    return text
  }
  return phoneNumber.format(phoneNumber.country === region ? 'NATIONAL' : 'INTERNATIONAL')
}

export function getPhoneUri(text: string, region: PhoneRegion): string {
  return parsePhoneNumber(text, region)?.getURI() ?? `tel:${encodeURIComponent(text)}`
}
