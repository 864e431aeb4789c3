import type { Locator, Page } from '@playwright/test'

import { completeCampForms, getButton, selectSixWeeks, type Tap } from './support/camps'
import { expect, test } from './support/fixtures'

function createTapCounter() {
  const counter = {
    count: 0,
    async tap(control: Locator) {
      counter.count += 1
      await control.click()
    },
  }
  return counter
}

async function payDeposit(app: Page, tap: Tap) {
  await tap(getButton(app, 'Continue to payment'))
  await tap(app.getByRole('checkbox', { name: /charge the rest automatically/ }))
  await tap(getButton(app, 'Pay $300.00'))
  await app.getByText('$300.00 paid').waitFor()
  await expect(app.getByRole('dialog')).toHaveCount(0)
}

test.slow()

test('six weeks for two children take at most 30 taps and one charge', async ({
  data,
  family,
  openApp,
}) => {
  await data.createCamp({ branch: family.branch })
  await data.createCard({ user: family.head })
  const app = await openApp(family.head)
  const counter = createTapCounter()

  await counter.tap(getButton(app, 'Programs'))
  await counter.tap(getButton(app, /Summer Day Camp/))
  await counter.tap(getButton(app, 'Register'))
  await selectSixWeeks(app, counter.tap)
  await counter.tap(getButton(app, 'Hold my spots'))
  await completeCampForms(app, counter.tap)
  await payDeposit(app, counter.tap)

  expect(counter.count).toBeLessThanOrEqual(30)
  expect(await data.sendAs(family.head, 'GET /payments')).toMatchObject({
    items: [{ amountCents: 30000 }],
  })
})

test('a family with a plan needs 5 taps after registration opens', async ({
  data,
  family,
  openApp,
}) => {
  const camp = await data.createCamp({ branch: family.branch, opensIn: 'P2D' })
  await data.createCard({ user: family.head })
  const planningApp = await openApp(family.head, `program-groups/${camp.id}`)
  const { tap } = createTapCounter()
  await tap(getButton(planningApp, 'Plan your weeks'))
  await selectSixWeeks(planningApp, tap)
  await tap(getButton(planningApp, 'Save my plan'))
  await completeCampForms(planningApp, tap)
  await planningApp.getByText('Your plan is ready').first().waitFor()
  await planningApp.close()
  await data.openCampRegistration({ camp })
  const app = await openApp(family.head)
  const counter = createTapCounter()

  await counter.tap(getButton(app, 'Register now'))
  await counter.tap(getButton(app, 'Hold my spots'))
  await payDeposit(app, counter.tap)

  expect(counter.count).toBeLessThanOrEqual(5)
})
