import { act, screen, waitFor } from '@testing-library/react-native'

import { api, type PersonDetailResponse } from '../../api/generated'
import { mockVersionedRoute } from '../../testing/editConflicts'
import { emitAppState } from '../../testing/emitAppState'
import {
  createContact,
  createHealthRecord,
  createImmunization,
  createPersonDetail,
} from '../../testing/factories/family'
import { createPerson } from '../../testing/factories/users'
import { openPerson } from '../../testing/familyScreens'
import { fillField, pressButton } from '../../testing/interactions'
import { mockResponse } from '../../testing/mockApi'

const NOTICE_TITLE = 'Someone else just changed this'
const siblings = [createPerson({ id: 'person-theo', firstName: 'Theo' })]

async function openForm(person: Partial<PersonDetailResponse>, ...buttonNames: RegExp[]) {
  const { store } = await openPerson(person)
  for (const name of buttonNames) await pressButton(name)
  await waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0))
}

function changeOnServer(person: Partial<PersonDetailResponse>) {
  mockResponse('GET /persons/:id', createPersonDetail(person))
}

async function saveThroughConflict() {
  await pressButton('Save')
  await screen.findByText(NOTICE_TITLE)
  await screen.findByRole('button', { name: 'Save', busy: false })
  await pressButton('Save')
  await screen.findByText('Saved')
}

test('allergies that two adults add are both saved', async () => {
  const requests = mockVersionedRoute('PATCH /persons/:id/health', 2)
  await openForm({}, /^Allergies/)
  await fillField('Allergy 1', 'Bee stings')
  changeOnServer({ health: createHealthRecord({ allergies: ['Peanuts'], version: 2 }) })

  await saveThroughConflict()

  expect(requests[1].body).toEqual({ allergies: ['Bee stings', 'Peanuts'], version: 2 })
})

test('a change to another section does not interrupt the save', async () => {
  mockVersionedRoute('PATCH /persons/:id/health', 2)
  await openForm({}, /^Allergies/)
  await fillField('Allergy 1', 'Bee stings')
  changeOnServer({ health: createHealthRecord({ conditions: 'Asthma', version: 2 }) })

  await pressButton('Save')

  expect(await screen.findByText('Saved')).toBeOnTheScreen()
})

describe('when a refetch brings a change to the edited field', () => {
  beforeEach(async () => {
    await openForm({}, /^Conditions/)
    await fillField('Conditions and care notes', 'Diabetes')
    changeOnServer({ health: createHealthRecord({ conditions: 'Asthma', version: 2 }) })
    act(() => emitAppState('active'))
    await screen.findByText(NOTICE_TITLE)
  })

  test('the form keeps the typed text and shows the text that it would replace', () => {
    expect(screen.getByLabelText('Conditions and care notes')).toHaveDisplayValue('Diabetes')
    expect(screen.getByText(/Now: Asthma\sSaving replaces this/)).toBeOnTheScreen()
  })

  test('leaving still asks before discarding', async () => {
    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})

test('editing a relationship keeps a revoked pickup right and a removed sibling', async () => {
  const requests = mockVersionedRoute('PUT /contacts/:id', 2)
  const contacts = [
    createContact({
      otherRights: [{ personId: 'person-theo', isEmergency: true, isPickup: true }],
    }),
  ]
  await openForm({ contacts, siblings }, /^Authorized pickups/, /^Edit June/)
  await fillField('Relationship to Ava', 'Nana')
  changeOnServer({ contacts: [createContact({ isPickup: false, version: 2 })], siblings })

  await saveThroughConflict()

  expect(requests[1].body).toMatchObject({
    relationship: 'Nana',
    isPickup: false,
    otherRights: [{ personId: 'person-theo', isEmergency: false, isPickup: false }],
  })
})

test('a contact that was deleted cannot be saved again', async () => {
  await openForm({ contacts: [createContact()] }, /^Authorized pickups/)
  changeOnServer({ contacts: [] })

  await pressButton(/^Edit June/)

  await screen.findByText('This was removed')
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})

test('editing an immunization keeps the file that another adult attached', async () => {
  const requests = mockVersionedRoute('PUT /immunizations/:id', 2)
  await openForm({ immunizations: [createImmunization()] }, /^Immunization/, /MMR/)
  await fillField('Vaccine', 'MMR booster')
  const file = { fileUrl: '/immunizations/1/files/1', fileMediaType: 'application/pdf' } as const
  changeOnServer({ immunizations: [createImmunization({ ...file, version: 2 })] })

  await saveThroughConflict()

  expect(requests[1].body).toMatchObject({ vaccine: 'MMR booster', fileUrl: file.fileUrl })
})

test('editing a name keeps the date of birth that the desk corrected', async () => {
  const requests = mockVersionedRoute('PUT /persons/:id', 2)
  await openForm({}, /^Edit/)
  await fillField('First name', 'Eva')
  changeOnServer({ dateOfBirth: '2017-04-03', version: 2 })

  await saveThroughConflict()

  expect(requests[1].body).toMatchObject({ firstName: 'Eva', dateOfBirth: '2017-04-03' })
})
