import { createListenerMiddleware } from '@reduxjs/toolkit'

import { api, type Period, type RegistrationResponse, type ScheduleItem } from '../api/generated'
import { infiniteApi } from '../api/infiniteEndpoints'
import { SCHEDULE_ARGS } from '../api/storedQueries'
import { listChangedRegistrations } from './changedRegistrations'
import type { RootState } from './store'

const SCHEDULED_STATUSES = ['confirmed', 'waitlisted', 'requested', 'approved']
const ENDED_STATUSES = ['cancelled', 'declined']

/** Applies a write's result to the lists that are kept offline, since their refetch can fail. */
export const offlineRegistrationsListener = createListenerMiddleware<RootState>()

offlineRegistrationsListener.startListening({
  predicate: (action) => listChangedRegistrations(action).length > 0,
  effect: async (action, { delay, dispatch }) => {
    // The form reports the result first, because the updated registration can unmount it.
    await delay(0)
    for (const registration of listChangedRegistrations(action)) {
      dispatch(updateSchedule(registration))
      dispatch(updateRegistrationList(registration, 'upcoming'))
      dispatch(updateRegistrationList(registration, 'past'))
      dispatch(
        api.util.updateQueryData('getRegistration', { id: registration.id }, () => registration),
      )
    }
  },
})

function updateSchedule(registration: RegistrationResponse) {
  return infiniteApi.util.updateQueryData('schedulePages', SCHEDULE_ARGS, ({ pages }) => {
    const otherItems = pages
      .flatMap((page) => page.items)
      .filter(({ registrationId }) => registrationId !== registration.id)
    replaceItems(pages, [...otherItems, ...listScheduleItems(registration)].sort(compareStarts))
  })
}

function updateRegistrationList(registration: RegistrationResponse, period: Period) {
  const isPast = ENDED_STATUSES.includes(registration.status) || hasEnded(registration)
  const isListed = period === (isPast ? 'past' : 'upcoming')
  const direction = period === 'past' ? -1 : 1
  return infiniteApi.util.updateQueryData('registrationPages', { period }, ({ pages }) => {
    const items = pages.flatMap((page) => page.items).filter(({ id }) => id !== registration.id)
    if (isListed) items.push(registration)
    replaceItems(
      pages,
      items.sort((first, second) => direction * compareStarts(first, second)),
    )
  })
}

function listScheduleItems(registration: RegistrationResponse): ScheduleItem[] {
  if (!SCHEDULED_STATUSES.includes(registration.status)) return []
  const spotCount = registration.participants.reduce((sum, { quantity }) => sum + quantity, 0)
  const { id: registrationId, meetings, ...sharedFields } = registration
  return meetings
    .filter((meeting) => !hasEnded(meeting))
    .map(({ id, ...meeting }) => ({
      ...sharedFields,
      ...meeting,
      registrationId,
      sessionId: id,
      spotCount,
    }))
}

/** Puts all items on the first page and keeps the cursors. A refetch restores the boundaries. */
function replaceItems<Item>(pages: { items: Item[] }[], items: Item[]): void {
  pages.forEach((page, index) => (page.items = index === 0 ? items : []))
}

function compareStarts(first: { startsAt: string }, second: { startsAt: string }): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt)
}

function hasEnded({ endsAt }: { endsAt: string }): boolean {
  return Date.parse(endsAt) <= Date.now()
}
