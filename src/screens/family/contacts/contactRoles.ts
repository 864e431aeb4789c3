import type { ContactResponse, PersonDetailResponse } from '../../../api/generated'
import type { ContactRole } from '../../../navigation/params'

export const ROLE_ICONS = { emergency: 'phone-outline', pickup: 'car-outline' } as const

export function listContacts(person: PersonDetailResponse, role: ContactRole): ContactResponse[] {
  return person.contacts.filter((contact) =>
    role === 'pickup' ? contact.isPickup : contact.isEmergency,
  )
}

/** An adult's pickups are shown only if some exist, such as from before their 18th birthday. */
export function canHavePickups(person: PersonDetailResponse): boolean {
  return person.isMinor || listContacts(person, 'pickup').length > 0
}
