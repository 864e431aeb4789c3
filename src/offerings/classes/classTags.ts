import type { ClassBooking, ClassSession, PersonSummary } from '../../api/generated'
import { getSpotsTag, type TagProps } from '../../components'
import { formatIsoWeekdayName } from '../../formatting'
import { i18n } from '../../i18n'

const t = i18n.getFixedT(null, 'classes')

export function isWaitlisted(booking: Pick<ClassBooking, 'status'>): boolean {
  return booking.status === 'waitlisted'
}

export function getBookingTag(booking: ClassBooking): TagProps {
  if (booking.waitlistOutcome === 'closed') return { label: t('status.waitlistClosed') }
  return isWaitlisted(booking)
    ? { label: t('status.waitlisted', { position: booking.waitlistPosition }), tone: 'warning' }
    : { label: t('status.booked'), tone: 'success' }
}

export function getAvailabilityTag({ availability, spotsLeft }: ClassSession): TagProps {
  switch (availability) {
    case 'offering_cancelled':
      return { label: t('status.cancelled'), tone: 'error' }
    case 'already_started':
      return { label: t('status.started') }
    case 'registration_not_open':
      return { label: t('status.notOpen') }
    case 'feature_unavailable':
      return { label: t('status.notBookable') }
    default:
      return getSpotsTag(spotsLeft)
  }
}

export function listRowTags(classSession: ClassSession): TagProps[] {
  const tags = [...listWeeklyTags(classSession), ...listStatusTags(classSession)]
  if (classSession.regularInstructor === null) return tags
  return [...tags, { label: t('substitute.label'), tone: 'warning' }]
}

/** The people whose booking of this date is part of an active weekly booking. */
function listWeeklyPeople({ bookings, weeklyBookings }: ClassSession): PersonSummary[] {
  return bookings
    .filter((booking) => !isWaitlisted(booking))
    .map(({ person }) => person)
    .filter(({ id }) =>
      weeklyBookings.some(({ person, isPaused }) => person.id === id && !isPaused),
    )
}

function listWeeklyTags(classSession: ClassSession): TagProps[] {
  const names = listWeeklyPeople(classSession)
    .map(({ firstName }) => firstName)
    .join(', ')
  if (names === '') return []
  const weekday = formatIsoWeekdayName(classSession.weeklyBookings[0].weekday)
  return [{ label: t('weekly.tag', { names, weekday }), tone: 'success', icon: 'repeat' }]
}

/** Returns the household's bookings if it has any, and the class's availability otherwise. */
function listStatusTags(classSession: ClassSession): TagProps[] {
  const { availability, bookings } = classSession
  if (bookings.length === 0) {
    const isShownByButton = availability === 'full' || availability === 'registration_not_open'
    return isShownByButton ? [] : [getAvailabilityTag(classSession)]
  }
  const tags = bookings.filter(isWaitlisted).map(getWaitlistRowTag)
  const weeklyPeople = listWeeklyPeople(classSession)
  const bookedNames = bookings
    .filter((booking) => !isWaitlisted(booking) && !weeklyPeople.includes(booking.person))
    .map(({ person }) => person.firstName)
  if (bookedNames.length > 0) {
    tags.unshift({ label: t('row.booked', { names: bookedNames.join(', ') }), tone: 'success' })
  }
  if (bookings.some(({ canDecline }) => canDecline)) {
    tags.push({ label: t('row.canDecline') })
  }
  return tags
}

function getWaitlistRowTag(booking: ClassBooking): TagProps {
  const name = booking.person.firstName
  if (booking.waitlistOutcome === 'closed') return { label: t('row.waitlistClosed', { name }) }
  const key = booking.waitlistWarning ? 'row.waitlistedWithOverlap' : 'row.waitlisted'
  return { label: t(key, { name, position: booking.waitlistPosition }), tone: 'warning' }
}
