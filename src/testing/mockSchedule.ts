import type { ScheduleItem } from '../api/generated'
import { createPage } from './factories/pages'
import { createParticipant, createRegistration } from './factories/registrations'
import { mockResponse } from './mockApi'

/** Mocks one upcoming registration for each of `items`, from which the app derives that item. */
export function mockSchedule(items: ScheduleItem[]) {
  const registrations = items.map(({ registrationId, sessionId, room, spotCount, ...shared }) =>
    createRegistration({
      ...shared,
      id: registrationId,
      branch: { ...createRegistration().branch, ...shared.branch },
      meetings: [
        { id: sessionId, startsAt: shared.startsAt, endsAt: shared.endsAt, room, instructor: null },
      ],
      participants: shared.participants.map(createParticipant),
    }),
  )
  return mockResponse('GET /registrations', createPage(registrations))
}
