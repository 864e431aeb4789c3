import { createFamilyAtNoon } from '../support/classes'
import { expect, test } from '../support/fixtures'
import type { TestData } from '../support/TestData'

async function bookClassInOneHour(data: TestData) {
  const { branch, dana, head } = await createFamilyAtNoon(data)
  const offering = await data.createClass({ branch, startsIn: 'PT1H' })
  const registration = await data.createRegistration({ offering, persons: [dana] })
  return { head, registration }
}

test('the class schedule disables Cancel with a reason', async ({ data, openApp }) => {
  const { head } = await bookClassInOneHour(data)

  const app = await openApp(head, 'book/classes')

  await expect(app.getByRole('button', { name: 'Cancel: Power Cycle' })).toBeDisabled()
  await expect(app.getByText('Starts in under 2 h')).toBeVisible()
})

test('the registration disables Cancel with a reason', async ({ data, openApp }) => {
  const { head, registration } = await bookClassInOneHour(data)

  const app = await openApp(head, `registrations/${registration.id}`)

  await expect(app.getByRole('button', { name: 'Cancel booking' })).toBeDisabled()
  await expect(app.getByText('up to 2 hours before it starts')).toBeVisible()
})
