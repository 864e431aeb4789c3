import { createPickedFile } from '../testing/fakePlatformServices'
import { encryptedReducer } from './encrypted'
import { incidentDraftChanged, type IncidentFormValues } from './incidentDraft'
import { sessionEnded } from './session'

const values: IncidentFormValues = {
  type: 'injury',
  sessionId: null,
  occurredOn: '2027-01-05',
  occurredAt: '16:20',
  location: 'Teaching Pool',
  peopleInvolved: '',
  personIds: [],
  description: 'Ben scraped his knee.',
  photos: [createPickedFile()],
}
const stateWithDraft = encryptedReducer(undefined, incidentDraftChanged(values))

test('an expired session keeps the draft with its photos', () => {
  const { incidentDraft } = encryptedReducer(stateWithDraft, sessionEnded('expired'))

  expect(incidentDraft?.values).toEqual(values)
})

test('sign-out erases the draft', () => {
  const { incidentDraft } = encryptedReducer(stateWithDraft, sessionEnded('signedOut'))

  expect(incidentDraft).toBeNull()
})
