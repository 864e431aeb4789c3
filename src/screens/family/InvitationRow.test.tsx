import { screen } from '@testing-library/react-native'

import { createPersonDetail } from '../../testing/factories/family'
import { fillField, pressButton } from '../../testing/interactions'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { InvitationRow } from './InvitationRow'

test('sends an invitation to the typed address', async () => {
  const person = createPersonDetail({ firstName: 'Ruth', loginStatus: 'not_invited' })
  const requests = mockResponse(`POST /persons/${person.id}/invitation`)
  await renderWithProviders(<InvitationRow person={person} />)
  await pressButton(/^Invite Ruth/)
  await fillField("Ruth's email", 'ruth@example.org')

  await pressButton('Send invitation')

  await screen.findByText('Invitation sent to ruth@example.org.')
  expect(requests).toMatchObject([{ body: { email: 'ruth@example.org' } }])
})
