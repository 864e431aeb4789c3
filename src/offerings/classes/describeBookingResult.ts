import type { RegistrationResponse } from '../../api/generated'
import { formatList } from '../../formatting'
import { i18n } from '../../i18n'
import { isWaitlisted } from './classTags'

const t = i18n.getFixedT(null, 'classes')

/** Each class registration has one participant. One request can both book and waitlist. */
export function describeBookingResult(
  registrations: RegistrationResponse[],
  title: string,
): string {
  const sentences = registrations
    .filter(isWaitlisted)
    .map<string>(({ participants, waitlistPosition }) =>
      t('booking.waitlisted', { name: participants[0].firstName, position: waitlistPosition }),
    )
  const bookedNames = registrations
    .filter((registration) => !isWaitlisted(registration))
    .map(({ participants }) => participants[0].firstName)
  if (bookedNames.length > 0) {
    sentences.unshift(
      t('booking.booked', { count: bookedNames.length, names: formatList(bookedNames), title }),
    )
  }
  return sentences.join(' ')
}
