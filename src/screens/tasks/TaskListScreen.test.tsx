import { fireEvent, screen } from '@testing-library/react-native'

import { createPage } from '../../testing/factories/pages'
import { createTask } from '../../testing/factories/staff'
import { mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { TaskListScreen } from './TaskListScreen'

test("a row shows the due time in the branch's zone and the item progress", async () => {
  mockResponse('GET /tasks', createPage([createTask()]))

  await renderWithProviders(<TaskListScreen />)

  expect(await screen.findByText('Due 5:00 PM · 1 of 2 done')).toBeOnTheScreen()
})

test('only an overdue task is marked', async () => {
  const overdueTask = createTask({ id: 'task-2', title: 'Check the AED', isOverdue: true })
  mockResponse('GET /tasks', createPage([overdueTask, createTask()]))

  await renderWithProviders(<TaskListScreen />)

  expect(await screen.findByRole('button', { name: /Overdue/ })).toHaveTextContent(/Check the AED/)
})

test('an empty list says that nothing is left to do', async () => {
  mockResponse('GET /tasks', createPage([]))

  await renderWithProviders(<TaskListScreen />)

  expect(await screen.findByText(/You're all caught up/)).toBeOnTheScreen()
})

test('the Completed tab requests done tasks', async () => {
  const requests = mockResponse('GET /tasks', createPage([]))
  await renderWithProviders(<TaskListScreen />)

  fireEvent.press(screen.getByRole('button', { name: 'Completed' }))

  await screen.findByText('Tasks you complete show up here.')
  expect(requests.at(-1)?.url.searchParams.get('status')).toBe('done')
})
