import { fireEvent, screen } from '@testing-library/react-native'

import type { MembershipResponse } from '../../api/generated'
import { createCard, createPayment } from '../../testing/factories/billing'
import {
  createManagement,
  createMembership,
  createOverdueMembership,
  createPreview,
} from '../../testing/factories/membership'
import { pressButton } from '../../testing/interactions'
import { CHECKING_TITLE, mockLostResponse } from '../../testing/lostResponses'
import { mockErrorResponse, mockResponse, mockServerError } from '../../testing/mockApi'
import { renderWithProviders } from '../../testing/renderWithProviders'
import { MembershipScreen } from './MembershipScreen'

const PREVIEW = createPreview()

beforeEach(() => {
  mockResponse('GET /autopay', { dues: null, purchases: [] })
  mockResponse('GET /statements', [])
  mockResponse('GET /membership/preview', PREVIEW)
})

async function renderMembership(overrides: Partial<MembershipResponse> = {}) {
  mockResponse('GET /membership', createMembership(overrides))
  const changeRequests = mockResponse('POST /membership/changes', createMembership())
  await renderWithProviders(<MembershipScreen />)
  await screen.findByText('Dana, Ava')
  return changeRequests
}

async function confirmChange(label: string) {
  await screen.findByText(PREVIEW.summary)
  await pressButton(label)
}

test('the next charge has its amount and date', async () => {
  await renderMembership()

  expect(screen.getByText('$79.00 on Feb 4')).toBeOnTheScreen()
})

test('each bar of the chart states its month and count', async () => {
  await renderMembership()

  expect(screen.getByLabelText('December 2026: 9 visits')).toBeOnTheScreen()
})

test('a member without visits is told how they are recorded', async () => {
  await renderMembership({ visits: [{ month: '2027-01-01', visitCount: 0 }] })

  expect(screen.getByText(/Scan your member card/)).toBeOnTheScreen()
})

test('another adult sees arrears without an amount', async () => {
  await renderMembership({ isInArrears: true, management: null })

  expect(screen.getByText('Dues are overdue')).toBeOnTheScreen()
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen()
})

test('the head pays exactly the overdue dues', async () => {
  mockResponse('GET /cards', [createCard()])
  const payments = mockResponse('POST /payments', createPayment())
  await renderMembership(createOverdueMembership())

  await pressButton('Pay')
  await screen.findByText(/4242/)
  await pressButton('Pay $79.00')

  await screen.findByRole('button', { name: 'Done' })
  expect(payments[0].body).toMatchObject({ invoiceIds: ['invoice-dues'], amountCents: 7900 })
})

test('a cancellation in arrears sends what its preview stated', async () => {
  const requests = await renderMembership(createOverdueMembership())

  await pressButton(/^Cancel membership/)
  await confirmChange('Confirm cancellation')

  await screen.findByText('Membership cancelled')
  expect(requests[0].body).toEqual({
    action: 'cancel',
    expectedEffectiveOn: '2027-02-01',
    expectedChargeCents: 0,
  })
})

test('a notice shows when no other type is available', async () => {
  const typeOptions = createManagement().typeOptions.filter(({ name }) => name !== 'Senior')
  await renderMembership({ management: createManagement({ typeOptions }) })

  await pressButton(/^Change membership/)

  expect(await screen.findByText('No other membership fits your household')).toBeOnTheScreen()
})

test('a preview marks the booking that would be cancelled', async () => {
  await renderMembership()

  await pressButton(/^Cancel membership/)

  expect(await screen.findByText('Will be cancelled')).toBeOnTheScreen()
})

test('a hold is shortened to the limit of its start month', async () => {
  const requests = await renderMembership()
  await pressButton(/^Put on hold/)

  fireEvent.press(await screen.findByRole('radio', { name: '3 months' }))
  fireEvent.press(await screen.findByRole('radio', { name: 'Mar 1' }))
  await confirmChange('Confirm hold')

  await screen.findByText('Hold scheduled')
  expect(requests[0].body).toMatchObject({ startsOn: '2027-03-01', monthCount: 2 })
})

test('a type that is too small cannot be selected', async () => {
  await renderMembership()

  await pressButton(/^Change membership/)

  expect(await screen.findByRole('radio', { name: /^Adult/ })).toBeDisabled()
})

test('a type change sends the selected type', async () => {
  const requests = await renderMembership()
  await pressButton(/^Change membership/)

  fireEvent.press(await screen.findByRole('radio', { name: /^Senior/ }))
  await confirmChange('Confirm change')

  await screen.findByText('Change scheduled')
  expect(requests[0].body).toMatchObject({ membershipTypeId: 'type-senior' })
})

test('a scheduled cancellation can be undone', async () => {
  const management = createManagement({ actions: ['undo_cancellation'] })
  const requests = await renderMembership({ endsOn: '2027-01-31', management })

  await pressButton('Undo')
  await confirmChange('Keep my membership')

  await screen.findByText('Your membership continues')
  expect(requests[0].body).toMatchObject({ action: 'undo_cancellation' })
})

test('a renewal preselects the previous type', async () => {
  const management = createManagement({ actions: ['renew'] })
  const requests = await renderMembership({ status: 'expired', management })

  await pressButton('Renew')
  await confirmChange('Confirm renewal')

  await screen.findByText('Membership renewed')
  expect(requests[0].body).toMatchObject({ action: 'renew', membershipTypeId: 'type-family' })
})

test('a change cannot be confirmed without its preview', async () => {
  mockServerError('GET /membership/preview')
  await renderMembership()

  await pressButton(/^Cancel membership/)

  await screen.findByRole('button', { name: 'Retry' })
  expect(screen.getByRole('button', { name: 'Confirm cancellation' })).toBeDisabled()
})

test('an outdated preview is loaded again', async () => {
  await renderMembership()
  await pressButton(/^Cancel membership/)
  await screen.findByText(PREVIEW.summary)
  mockErrorResponse('POST /membership/changes', 409, {
    code: 'preview_outdated',
    message: 'Review it.',
  })
  mockResponse('GET /membership/preview', createPreview({ summary: 'It ends on Feb 28.' }))

  await pressButton('Confirm cancellation')

  expect(await screen.findByText('It ends on Feb 28.')).toBeOnTheScreen()
})

test('a change whose response was lost is reported once it is known', async () => {
  await renderMembership()
  const lostResponse = mockLostResponse('POST /membership/changes')
  await pressButton(/^Cancel membership/)
  await confirmChange('Confirm cancellation')
  await screen.findByText(CHECKING_TITLE)

  await lostResponse.reportApplied('changeMembership', createMembership())

  expect(await screen.findByText('Membership cancelled')).toBeOnTheScreen()
})
