import type { ContactInput, ContactResponse, PersonDetailResponse } from '../../../api/generated'
import type { ContactRole } from '../../../navigation/params'
import { CONTACT_ROLES, hasRole } from './contactRoles'

export type ContactFormValues = {
  adultPersonId: string | null
  name: string
  phone: string
  relationship: string
  isEmergency: boolean
  isPickup: boolean
  rolesBySiblingId: Record<string, ContactRole[]>
}

export function createContactFormValues(
  person: PersonDetailResponse,
  defaultRole: ContactRole,
  contact: ContactResponse | undefined,
): ContactFormValues {
  const listRoles = (siblingId: string) =>
    CONTACT_ROLES.filter((role) =>
      contact?.otherRights.some((rights) => rights.personId === siblingId && hasRole(rights, role)),
    )
  return {
    adultPersonId: contact?.adultPersonId ?? null,
    name: contact?.name ?? '',
    phone: contact?.phone ?? '',
    relationship: contact?.relationship ?? '',
    isEmergency: contact?.isEmergency ?? defaultRole === 'emergency',
    isPickup: contact?.isPickup ?? defaultRole === 'pickup',
    rolesBySiblingId: Object.fromEntries(person.siblings.map(({ id }) => [id, listRoles(id)])),
  }
}

export function createContactInput({
  rolesBySiblingId,
  ...values
}: ContactFormValues): ContactInput {
  const otherRights = Object.entries(rolesBySiblingId).map(([personId, roles]) => ({
    personId,
    isEmergency: roles.includes('emergency'),
    isPickup: roles.includes('pickup'),
  }))
  return { ...values, otherRights }
}
