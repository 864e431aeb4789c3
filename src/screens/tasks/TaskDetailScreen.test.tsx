import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { TaskResponse } from '../../api/generated'
import { createTask } from '../../testing/factories/staff'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockPendingResponse, mockResponse } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { TaskDetailScreen } from './TaskDetailScreen'

const COMPLETION = { status: 'done', completedAt: '2027-01-05T20:00:00Z' } as const

async function renderTask(overrides: Partial<TaskResponse> = {}) {
  mockResponse('GET /tasks/:id', createTask(overrides))
  const route = { key: 'key', name: 'TaskDetail', params: { taskId: 'task-1' } } as const
  const app = await renderWithProviders(<TaskDetailScreen route={route} />)
  await screen.findByText('Restock the first aid kits')
  return app
}

function getSecondItem() {
  return screen.getByRole('checkbox', { name: /Pool office/ })
}

test('an item is checked before the server answers', async () => {
  const { requests } = mockPendingResponse('PATCH /tasks/task-1/items/item-2')
  await renderTask()

  fireEvent.press(getSecondItem())

  await waitFor(() => expect(requests[0].body).toEqual({ done: true }))
  expect(getSecondItem()).toBeChecked()
})

test('a saved item stays checked', async () => {
  const items = createTask().items.map((item) => ({ ...item, done: true }))
  mockResponse('PATCH /tasks/:id/items/:itemId', createTask({ items }))
  await renderTask()

  fireEvent.press(getSecondItem())

  await screen.findByText(/2 of 2/)
  expect(getSecondItem()).toBeChecked()
})

test('an item update that did not arrive is reverted', async () => {
  const { reportNotApplied } = mockLostResponse('PATCH /tasks/:id/items/:itemId')
  await renderTask()
  fireEvent.press(getSecondItem())
  await screen.findByText(CHECKING_TITLE)

  reportNotApplied()

  await screen.findByText(/That didn't go through/)
  expect(getSecondItem()).not.toBeChecked()
})

test('a task that was completed elsewhere offers Reopen after a rejected item update', async () => {
  await renderTask()
  mockErrorResponse('PATCH /tasks/:id/items/:itemId', 409, {
    code: 'task_done',
    message: 'Reopen it.',
  })
  mockResponse('GET /tasks/:id', createTask(COMPLETION))

  fireEvent.press(getSecondItem())

  expect(await screen.findByText('Reopen task')).toBeOnTheScreen()
})

test('a completed task shows its completion time', async () => {
  await renderTask({ items: [] })
  mockResponse('PATCH /tasks/:id', createTask(COMPLETION))
  mockResponse('GET /tasks/:id', createTask(COMPLETION))

  await pressButton('Mark complete')

  expect(await screen.findByText(/^Completed Jan 5.* 2:00 PM/)).toBeOnTheScreen()
})

test('completing with an unchecked item asks first', async () => {
  await renderTask()

  await pressButton('Mark complete')

  expect(await screen.findByText("1 item on the checklist isn't checked yet.")).toBeOnTheScreen()
})

test('completing while the last item is being saved waits for it and does not ask', async () => {
  const items = createTask().items.map((item) => ({ ...item, done: true }))
  const { respond } = mockPendingResponse('PATCH /tasks/:id/items/:itemId')
  mockResponse('PATCH /tasks/:id', createTask(COMPLETION))
  await renderTask()
  fireEvent.press(getSecondItem())
  await pressButton('Mark complete')

  respond(createTask({ items }))

  expect(await screen.findByText('Task completed')).toBeOnTheScreen()
})

test('completing while an item is being saved asks once that save has failed', async () => {
  const { reportNotApplied } = mockLostResponse('PATCH /tasks/:id/items/:itemId')
  await renderTask()
  fireEvent.press(getSecondItem())
  await screen.findByText(CHECKING_TITLE)
  await pressButton('Mark complete')
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeBusy()

  reportNotApplied()

  expect(await screen.findByText("1 item on the checklist isn't checked yet.")).toBeOnTheScreen()
})

test('a completion whose response is lost is looked up', async () => {
  const { reportApplied } = mockLostResponse('PATCH /tasks/:id')
  await renderTask({ items: [] })
  await pressButton('Mark complete')
  await screen.findByText(CHECKING_TITLE)
  mockResponse('GET /tasks/:id', createTask(COMPLETION))

  reportApplied('updateTask', createTask(COMPLETION))

  expect(await screen.findByText('Reopen task')).toBeOnTheScreen()
})

test('a completed task can be reopened', async () => {
  const requests = mockResponse('PATCH /tasks/:id', createTask())
  await renderTask(COMPLETION)

  await pressButton('Reopen task')

  await screen.findByText('Task reopened')
  expect(requests[0].body).toEqual({ status: 'open', version: 1 })
})

test('the items of a completed task are disabled', async () => {
  await renderTask(COMPLETION)

  expect(getSecondItem()).toBeDisabled()
})

test('every change is disabled offline', async () => {
  const app = await renderTask()

  app.setOnline(false)

  expect(getSecondItem()).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeDisabled()
})
