import { fireEvent, screen } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import type { MarkBatch, MarkInput, RosterResponse } from '../api/generated'
import {
  createAttendance,
  createRoster,
  createSafetySheet,
  createVolunteer,
} from './factories/attendance'
import { mockResponse, mockRoute, type RecordedRequest } from './mockApi'
import { renderApp } from './renderApp'

/** Of the roster's people, only Ava has a health alert. */
export function mockRoster(roster: RosterResponse = createRoster()) {
  mockResponse('GET /sessions', [roster.session])
  mockResponse('GET /sessions/:id/roster', roster)
  mockResponse('GET /sessions/:id/safety-sheets', {
    sheets: roster.persons.map(({ id: personId }) =>
      createSafetySheet(
        personId === 'person-ava'
          ? { personId, allergies: ['Peanuts'], hasHealthAlert: true }
          : { personId },
      ),
    ),
    expiresAt: roster.session.safetySheetWindow?.closesAt,
  })
}

/** Accepts every mark except those for `rejectedPersonId`. */
export function mockMarkSync(rejectedPersonId?: string): RecordedRequest[] {
  const isRejected = ({ personId }: MarkInput) => personId === rejectedPersonId
  return mockRoute('POST /attendance', (request) => {
    const marks = listSentMarks([request])
    return HttpResponse.json({
      attendance: marks
        .filter((mark) => !isRejected(mark))
        .map((mark) => createAttendance({ ...mark, revision: 2 })),
      rejections: marks.filter(isRejected).map(({ clientId }) => ({
        clientId,
        code: 'not_on_roster',
        message: 'Not on the roster.',
      })),
    })
  })
}

export function listSentMarks(requests: RecordedRequest[]): MarkInput[] {
  return requests.flatMap(({ body }) => (body as MarkBatch).marks)
}

/** Launches the app as a volunteer on `roster`, whose requests it mocks. */
export async function openRoster(roster: RosterResponse = createRoster()) {
  mockRoster(roster)
  const app = await renderApp({ me: createVolunteer(), target: `attendance/${roster.session.id}` })
  await screen.findByText(roster.session.title)
  return app
}

export async function openRosterWithSheets(roster?: RosterResponse) {
  const app = await openRoster(roster)
  await screen.findByText('Peanuts')
  return app
}

/** `label` is a mark and a name, such as `Late: Ava Whitfield`. */
export function pressMark(label: string): void {
  fireEvent.press(screen.getByLabelText(label))
}
