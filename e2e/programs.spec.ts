import type { Page } from '@playwright/test'

import { CARD_NUMBERS, fillCardForm } from './support/cards'
import { openMyRegistrations } from './support/classes'
import { restartApp } from './support/device'
import { expect, test } from './support/fixtures'
import { openWithLiveConnection } from './support/liveConnection'
import { confirmHealth, openWizard, selectParticipants, signWaiver } from './support/programs'

async function openPaymentStep(app: Page) {
  await openWizard(app)
  await selectParticipants(app, ['Ava'])
  await confirmHealth(app)
  await app.getByRole('button', { name: 'Continue to payment' }).click()
}

async function payWithNewCard(app: Page, number = CARD_NUMBERS.success) {
  await app.getByLabel('Card number').clear()
  await fillCardForm(app, number)
  await app.getByRole('button', { name: 'Pay $40.00' }).click()
}

test('a program paid through all five steps is confirmed on the server', async ({
  data,
  family,
  openApp,
}) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRequiredForm({ offering })
  const app = await openApp(family.head, 'book/programs')

  await openWizard(app)
  await selectParticipants(app, ['Ava'])
  await signWaiver(app)
  await app.getByRole('button', { name: 'Next' }).click()
  await confirmHealth(app)
  await app.getByRole('button', { name: 'Continue to payment' }).click()
  await payWithNewCard(app)

  await expect(app.getByText('Ava is registered for Winter Basketball.')).toBeVisible()
  expect(await data.sendAs(family.head, 'GET /registrations')).toMatchObject({
    items: [{ status: 'confirmed', paidCents: 4000 }],
  })
})

test('another card pays after a decline', async ({ data, family, openApp }) => {
  await data.createProgram({ branch: family.branch })
  const app = await openApp(family.head, 'book/programs')
  await openPaymentStep(app)
  await payWithNewCard(app, CARD_NUMBERS.declined)
  await app.getByRole('alert').filter({ hasText: 'declined' }).first().waitFor()

  await payWithNewCard(app)

  await expect(app.getByText('$40.00 paid')).toBeVisible()
})

test('health details edited in the wizard are saved to the profile', async ({
  data,
  family,
  openApp,
}) => {
  await data.createProgram({ branch: family.branch })
  const app = await openApp(family.head, 'book/programs')
  await openWizard(app)
  await selectParticipants(app, ['Ava'])

  await app.getByRole('button', { name: 'Edit health details for Ava' }).click()
  await app.getByRole('textbox', { name: 'Allergy 1' }).fill('Bee stings')
  await confirmHealth(app)

  await app.getByRole('heading', { name: 'Review' }).waitFor()
  expect(await data.sendAs(family.head, `GET /persons/${family.ava.id}/health`)).toMatchObject({
    allergies: ['Bee stings'],
  })
})

test('a draft resumes at its next step after a restart', async ({ data, family, openApp }) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRequiredForm({ offering })
  const app = await openApp(family.head, 'book/programs')
  await openWizard(app)
  await selectParticipants(app, ['Ava'])
  await signWaiver(app)

  await restartApp(app)
  await openMyRegistrations(app)
  await app.getByRole('button', { name: /Winter Basketball/ }).click()
  await app.getByRole('button', { name: /^Continue/ }).click()

  await expect(app.getByText('Step 3 of 5')).toBeVisible()
})

test('a pending payment ends on the confirmation once its result is known', async ({
  data,
  family,
  openApp,
}) => {
  await data.createProgram({ branch: family.branch })
  const app = await openApp(family.head, 'book/programs')
  await openPaymentStep(app)
  await payWithNewCard(app, CARD_NUMBERS.timeout)
  await app.getByText('Confirming your payment').first().waitFor()

  await data.resolvePayment(family.household.id)

  await expect(app.getByText('$40.00 paid')).toBeVisible()
})

test('a hold that expired at the payment step is renewed and paid', async ({
  data,
  family,
  openApp,
}) => {
  await data.createProgram({ branch: family.branch })
  const app = await openApp(family.head)
  await openWithLiveConnection(app, 'book/programs')
  await openPaymentStep(app)
  await data.expireHolds(family.household.id)

  await app.getByRole('button', { name: 'Hold again and continue' }).click()
  await payWithNewCard(app)

  await expect(app.getByText('$40.00 paid')).toBeVisible()
})

test('the waiver of a front desk registration is signed from its detail', async ({
  data,
  family,
  openApp,
}) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRequiredForm({ offering })
  const persons = [family.ava]
  const { id } = await data.createDeskRegistration({ offering, persons })
  const app = await openApp(family.head, `registrations/${id}`)

  await signWaiver(app)

  expect(await data.sendAs(family.head, `GET /registrations/${id}/checkout`)).toMatchObject({
    participants: [{ forms: [{ signature: { signedName: 'Dana Whitfield' } }] }],
  })
})
