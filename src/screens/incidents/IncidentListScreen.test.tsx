import { fireEvent, screen } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { createVolunteer } from '../../testing/factories/attendance'
import { createPage } from '../../testing/factories/pages'
import { createIncident, createStaffMember } from '../../testing/factories/staff'
import { mockResponse, mockRoute } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { IncidentListScreen } from './IncidentListScreen'

test("a row shows the time in the branch's zone, the location and the reporter", async () => {
  mockResponse('GET /incidents', createPage([createIncident()]))

  await renderWithProviders(<IncidentListScreen />, { me: createStaffMember() })

  expect(await screen.findByText('4:20 PM · Teaching Pool · Sam Lindqvist')).toBeOnTheScreen()
})

test('a status tab lists only that status', async () => {
  mockRoute('GET /incidents', ({ url }) =>
    HttpResponse.json(
      createPage([createIncident({ description: `status=${url.searchParams.get('status')}` })]),
    ),
  )
  await renderWithProviders(<IncidentListScreen />, { me: createStaffMember() })

  fireEvent.press(screen.getByRole('button', { name: 'In review' }))

  expect(await screen.findByText('status=in_review')).toBeOnTheScreen()
})

test.each([
  ['staff', createStaffMember(), 'Incidents reported at your branch show up here.'],
  ['a volunteer', createVolunteer(), 'Incidents you report show up here.'],
])('the empty list tells %s what it will hold', async (_role, me, expectedMessage) => {
  mockResponse('GET /incidents', createPage([]))

  await renderWithProviders(<IncidentListScreen />, { me })

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

test('an empty filtered list offers to clear the filter', async () => {
  mockResponse('GET /incidents', createPage([]))
  await renderWithProviders(<IncidentListScreen />, { me: createStaffMember() })
  fireEvent.press(screen.getByRole('button', { name: 'Closed' }))

  fireEvent.press(await screen.findByText('Show all incidents'))

  expect(await screen.findByRole('button', { name: 'All' })).toBeSelected()
})
