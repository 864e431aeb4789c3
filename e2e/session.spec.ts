import { goOffline, goOnline, replaceTokens, restartApp, waitUntilStored } from './support/device'
import { expect, test } from './support/fixtures'
import type { Family } from './support/generated'
import type { TestData } from './support/TestData'

async function bookClass(data: TestData, family: Family, title: string) {
  const offering = await data.createClass({
    branch: family.branch,
    startsIn: 'PT3H',
    title,
  })
  await data.createRegistration({ offering, persons: [family.dana] })
}

test('the app restarts offline with an expired access token', async ({ data, family, openApp }) => {
  await bookClass(data, family, 'Aqua Fit')
  const app = await openApp(family.head)
  await waitUntilStored(app, family.head.email)
  await waitUntilStored(app, 'meetings')
  await goOffline(app)
  await replaceTokens(app, { accessToken: await data.createExpiredAccessToken(family.head) })

  await restartApp(app)

  await expect(app.getByRole('button', { name: /Aqua Fit/ })).toBeVisible()
})

test('reconnecting renews an expired access token and syncs', async ({ data, family, openApp }) => {
  const app = await openApp(family.head)
  await waitUntilStored(app, family.head.email)
  await goOffline(app)
  await replaceTokens(app, { accessToken: await data.createExpiredAccessToken(family.head) })
  await restartApp(app)
  await bookClass(data, family, 'Aqua Fit')

  await goOnline(app)

  await expect(app.getByRole('button', { name: /Aqua Fit/ })).toBeVisible()
})

test('a rejected refresh token returns to sign-in', async ({ data, family, openApp }) => {
  const app = await openApp(family.head)
  await waitUntilStored(app, family.head.email)
  await replaceTokens(app, {
    accessToken: await data.createExpiredAccessToken(family.head),
    refreshToken: 'revoked',
  })

  await restartApp(app)

  await expect(app.getByText('Your session has ended')).toBeVisible()
})
