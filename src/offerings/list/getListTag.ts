import type { TagProps } from '../../components'
import { formatList } from '../../formatting'
import { i18n } from '../../i18n'
import type { Offering } from '../Offering'
import { findShownRegistration, getCardTag } from '../offeringTags'

const t = i18n.getFixedT(null, 'offerings')

/** Like `getCardTag`, but names who is in a program, and counts the choices of an open group. */
export function getListTag(offering: Offering, personId?: string): TagProps {
  const { kind, group, availability, registrations } = offering
  const registration = findShownRegistration(offering, personId)
  if (kind === 'program' && registration?.status === 'confirmed') {
    const participants = registrations
      .filter(({ status }) => status === 'confirmed')
      .flatMap((item) => item.participants)
    const names = [...new Set(participants.map(({ firstName }) => firstName))]
    return {
      label: t('tags.enrolled', { names: formatList(names), count: names.length }),
      tone: 'success',
    }
  }
  if (!registration && group && availability === 'open') {
    return { label: t(`group.${group.unit}.count`, { count: group.programCount }) }
  }
  return getCardTag(offering, personId)
}
