import { screen } from '@testing-library/react-native'

import { createBranch, createMe, createPerson } from '../../testing/factories/users'
import { fillField, pressButton } from '../../testing/interactions'
import { mockResponse } from '../../testing/mockApi'
import { renderApp } from '../../testing/renderApp'

const ava = createPerson({ id: 'person-ava', firstName: 'Ava' })
const me = createMe({ householdMembers: [createPerson(), ava] })

test('a parent adds the missing phone number from Home', async () => {
  mockResponse('GET /household/safety-alerts', {
    childrenWithoutPhone: [ava],
    unacknowledgedSummaries: [],
  })
  const requests = mockResponse('PUT /me/phone')
  await renderApp({ me })
  await pressButton('Add your number')
  await fillField('Your phone number', '3125550111')

  await pressButton('Save')

  await screen.findByText('Phone number saved')
  expect(requests[0].body).toEqual({ phone: '3125550111' })
})

test('a parent opens and acknowledges an incident summary from Home', async () => {
  const sentAt = '2027-01-12T16:00:00Z'
  const summary = {
    id: 'summary-1',
    person: ava,
    text: 'Ava scraped a knee.',
    type: 'injury',
    occurredAt: sentAt,
    sessionTitle: 'Day Camp',
    branch: createBranch(),
    acknowledgedAt: null,
  }
  mockResponse('GET /household/safety-alerts', {
    childrenWithoutPhone: [],
    unacknowledgedSummaries: [summary],
  })
  mockResponse('GET /guardian-summaries/summary-1', summary)
  mockResponse('PUT /guardian-summaries/summary-1/acknowledgement', {
    ...summary,
    acknowledgedAt: sentAt,
    acknowledgedByName: 'Dana Whitfield',
  })
  await renderApp({ me })
  await pressButton('Read the report')

  await pressButton("I've read this")

  expect(await screen.findByText(/^Acknowledged by Dana Whitfield/)).toBeOnTheScreen()
})
