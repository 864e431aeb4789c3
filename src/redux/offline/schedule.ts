import type { Period, RegistrationResponse, ScheduleItem } from '../../api/generated'

const SCHEDULED_STATUSES = ['confirmed', 'requested', 'approved']
const ENDED_STATUSES = ['cancelled', 'declined']

/** Returns a row for each meeting of `registration`, including those that have ended. */
export function listScheduleItems(registration: RegistrationResponse): ScheduleItem[] {
  if (!isScheduled(registration)) return []
  const spotCount = registration.participants.reduce((sum, { quantity }) => sum + quantity, 0)
  return registration.meetings.map((meeting) => ({
    registrationId: registration.id,
    sessionId: meeting.id,
    kind: registration.kind,
    refId: registration.refId,
    status: registration.status,
    title: registration.title,
    category: registration.category,
    branch: registration.branch,
    startsAt: meeting.startsAt,
    endsAt: meeting.endsAt,
    room: meeting.room,
    participants: registration.participants,
    spotCount,
    waitlistPosition: registration.waitlistPosition,
    waitlistOfferExpiresAt: registration.waitlistOfferExpiresAt,
  }))
}

export function getPeriod({ status, endsAt }: RegistrationResponse): Period {
  return ENDED_STATUSES.includes(status) || isPast(endsAt) ? 'past' : 'upcoming'
}

export function compareStarts(first: { startsAt: string }, second: { startsAt: string }): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt)
}

export function isPast(time: string): boolean {
  return Date.parse(time) <= Date.now()
}

function isScheduled({ status, startsAt, waitlistOfferExpiresAt }: RegistrationResponse): boolean {
  // A waitlist entry cannot be promoted after the start.
  const isWaiting = status === 'waitlisted' && !isPast(startsAt)
  return SCHEDULED_STATUSES.includes(status) || isWaiting || waitlistOfferExpiresAt !== null
}
