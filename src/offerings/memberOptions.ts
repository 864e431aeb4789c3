import type { PersonEligibility } from '../api/generated'
import type { MemberOption } from '../components'
import { i18n } from '../i18n'

/** Returns the member picker's row for `person`, as the person `viewerId` sees it. */
export function createMemberOption(
  person: PersonEligibility,
  viewerId: string,
): MemberOption<string> {
  return { ...person, description: describePerson(person, viewerId), disabledReason: person.reason }
}

function describePerson({ id, relationship, age }: PersonEligibility, viewerId: string): string {
  if (id === viewerId) return i18n.t('you')
  return relationship === 'spouse'
    ? i18n.t('spouse', { ns: 'offerings' })
    : i18n.t('ages.exact', { count: age })
}
