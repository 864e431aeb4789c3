import type { Page } from '@playwright/test'

// `npm run benchmark` replays these lists, so a change here changes what it measures.
import expectedRequests from '../server/benchmarks/app_requests.json'
import { completeCampForms, getButton, selectSixWeeks, type Tap } from './support/camps'
import { waitUntilStored } from './support/device'
import { expect, test } from './support/fixtures'
import { confirmHealth, openWizard, selectParticipants, signWaiver } from './support/programs'

const UUID_PATTERN = /[0-9a-f-]{36}/g
/** Longer than the delay of a live notification and of a throttled save. */
const SETTLE_MS = 1_500

const tap: Tap = (control) => control.click()

/** Returns a list that grows with the page's API requests and WebSockets. */
function recordRequests(page: Page): string[] {
  const requests: string[] = []
  const addRequest = (method: string, url: string) =>
    requests.push(`${method} ${new URL(url).pathname.replace(UUID_PATTERN, '{id}')}`)
  page.on('websocket', (socket) => addRequest('GET', socket.url()))
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr') addRequest(request.method(), request.url())
  })
  return requests
}

/** Launches the app again with only its tokens stored, and records from the first request. */
async function recordFirstLaunch(page: Page): Promise<string[]> {
  await page.goto('/healthz')
  await page.evaluate(() => {
    const tokens = localStorage['keychain:tokens']
    localStorage.clear()
    localStorage['keychain:tokens'] = tokens
  })
  const requests = recordRequests(page)
  await Promise.all([page.waitForEvent('websocket'), page.goto('/')])
  return requests
}

/** Returns the number of characters that the app stores after it returns to the foreground. */
function returnToForeground(page: Page): Promise<number> {
  return page.evaluate(async (settleMs) => {
    let characterCount = 0
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = function (key, value) {
      characterCount += value.length
      setItem.call(this, key, value)
    }
    document.dispatchEvent(new Event('visibilitychange'))
    await new Promise((resolve) => setTimeout(resolve, settleMs))
    return characterCount
  }, SETTLE_MS)
}

test.slow()

test('launch to a paid registration sends the listed requests', async ({
  data,
  family,
  openApp,
}) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRequiredForm({ offering })
  await data.createCard({ user: family.head })
  const app = await openApp(family.head)
  const requests = await recordFirstLaunch(app)

  await tap(getButton(app, 'Programs'))
  await openWizard(app)
  await selectParticipants(app, ['Ava'])
  await signWaiver(app)
  await tap(getButton(app, 'Next'))
  await confirmHealth(app)
  await tap(getButton(app, 'Continue to payment'))
  await tap(getButton(app, 'Pay $40.00'))
  await app.getByText('Ava is registered for Winter Basketball.').waitFor()
  await app.waitForTimeout(SETTLE_MS)

  expect(requests).toEqual(expectedRequests.registration)
})

test('launch to six paid weeks for two children sends the listed requests', async ({
  data,
  family,
  openApp,
}) => {
  await data.createCamp({ branch: family.branch })
  await data.createCard({ user: family.head })
  const app = await openApp(family.head)
  const requests = await recordFirstLaunch(app)

  await tap(getButton(app, 'Programs'))
  await tap(getButton(app, /Summer Day Camp/))
  await tap(getButton(app, 'Register'))
  await selectSixWeeks(app, tap)
  await tap(getButton(app, 'Hold my spots'))
  await completeCampForms(app, tap)
  await tap(getButton(app, 'Continue to payment'))
  await tap(app.getByRole('checkbox', { name: /charge the rest automatically/ }))
  await tap(getButton(app, 'Pay $300.00'))
  await app.getByText('$300.00 paid').waitFor()
  await app.waitForTimeout(SETTLE_MS)

  expect(requests).toEqual(expectedRequests.order)
})

test('a return to the foreground sends the listed requests and stores only a timestamp', async ({
  data,
  family,
  openApp,
}) => {
  const offering = await data.createProgram({ branch: family.branch })
  await data.createRegistration({ offering, persons: [family.ava] })
  const app = await openApp(family.head)
  await waitUntilStored(app, 'Winter Basketball')
  await app.waitForTimeout(SETTLE_MS)
  const requests = recordRequests(app)

  const storedCharacterCount = await returnToForeground(app)

  expect(requests.sort()).toEqual(expectedRequests.foreground)
  expect(storedCharacterCount).toBeLessThan(500)
})
