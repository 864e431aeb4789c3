import type {
  ContactResponse,
  ContactRightsResponse,
  PersonDetailResponse,
} from '../../../api/generated'
import type { ContactRole } from '../../../navigation/params'

export const CONTACT_ROLES: ContactRole[] = ['emergency', 'pickup']
export const ROLE_ICONS = { emergency: 'phone-outline', pickup: 'car-outline' } as const

export function hasRole(rights: ContactRightsResponse, role: ContactRole): boolean {
  return role === 'pickup' ? rights.isPickup : rights.isEmergency
}

export function listContacts(person: PersonDetailResponse, role: ContactRole): ContactResponse[] {
  return person.contacts.filter((contact) => hasRole(contact, role))
}

/** An adult's pickups are shown only if some exist, such as from before their 18th birthday. */
export function canHavePickups(person: PersonDetailResponse): boolean {
  return person.isMinor || listContacts(person, 'pickup').length > 0
}
