import { fireEvent, screen } from '@testing-library/react-native'

import type { ScheduleItem } from '../../api/generated'
import { createParticipant, createScheduleItem } from '../../testing/factories/registrations'
import { createBranch, createMe, createPerson } from '../../testing/factories/users'
import { mockPendingResponse, mockRoute } from '../../testing/mockApi'
import { mockSchedule } from '../../testing/mockSchedule'
import { renderApp, restartApp } from '../../testing/renderApp'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { ScheduleScreen } from './ScheduleScreen'

const ava = createPerson({ id: 'person-ava', firstName: 'Ava' })

function renderSchedule(...items: ScheduleItem[]) {
  mockSchedule(items)
  const me = createMe({ householdMembers: [createPerson(), ava] })
  return renderWithProviders(<ScheduleScreen />, { me })
}

test('every meeting of a program has a row', async () => {
  await renderSchedule(
    createScheduleItem({ title: 'Swim Lessons', sessionId: 'session-1' }),
    createScheduleItem({ title: 'Swim Lessons', sessionId: 'session-2' }),
  )

  expect(await screen.findAllByText('Swim Lessons')).toHaveLength(2)
})

test("a person's chip hides the items of other people", async () => {
  const participants = [createParticipant(ava)]
  await renderSchedule(
    createScheduleItem({ title: 'Power Cycle' }),
    createScheduleItem({ title: 'Swim Lessons', sessionId: 'session-2', participants }),
  )

  fireEvent.press(screen.getByRole('radio', { name: 'Ava' }))

  expect(await screen.findByText('Swim Lessons')).toBeOnTheScreen()
  expect(screen.queryByText('Power Cycle')).not.toBeOnTheScreen()
})

test('a filter without matches offers to show everyone', async () => {
  await renderSchedule(createScheduleItem())
  fireEvent.press(screen.getByRole('radio', { name: 'Ava' }))

  fireEvent.press(await screen.findByRole('button', { name: 'Show everyone' }))

  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})

test('a member who lives alone has no filter', async () => {
  await renderWithProviders(<ScheduleScreen />)

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen()
})

test('an item outside the home branch names its branch', async () => {
  const branch = createBranch({ id: 'branch-northgate', name: 'Northgate' })

  await renderSchedule(createScheduleItem({ branch }))

  expect(await screen.findByText('Tue 12:00 – 12:45 PM · Studio B · Northgate')).toBeOnTheScreen()
})

test('a schedule whose items have all ended links to browsing', async () => {
  await renderSchedule(createScheduleItem({ endsAt: '2020-01-01T10:00:00Z' }))

  expect(await screen.findByRole('button', { name: 'Browse activities' })).toBeOnTheScreen()
})

test('a skeleton shows while loading', async () => {
  mockPendingResponse('GET /registrations')

  await renderWithProviders(<ScheduleScreen />)

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('a server error offers Retry', async () => {
  mockRoute('GET /registrations', () => new Response(null, { status: 500 }))

  await renderWithProviders(<ScheduleScreen />)

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})

test('the stored schedule shows after a restart without a network', async () => {
  mockSchedule([createScheduleItem()])
  const app = await renderApp()
  await screen.findByText('Power Cycle')
  app.setOnline(false)

  await restartApp(app, 'schedule/schedule')

  expect(screen.getByText('January 2099')).toBeOnTheScreen()
  expect(screen.getByText('Power Cycle')).toBeOnTheScreen()
})
