import { SAMPLE_MESSAGES } from '../dev/FakePushService'
import { expect, test } from './support/fixtures'
import { openWithLiveConnection } from './support/liveConnection'

test('marking all read on one phone updates another', async ({ data, family, openApp }) => {
  await data.createNotification({ user: family.head })
  const otherApp = await openApp(family.head)
  await openWithLiveConnection(otherApp, 'notifications')
  await otherApp.getByText('1 unread').waitFor()
  const app = await openApp(family.head, 'notifications')

  await app.getByRole('button', { name: 'Mark all read' }).click()

  await expect(otherApp.getByText('1 unread')).toBeHidden()
})

test('a pressed device alert opens its target', async ({ family, openApp }) => {
  const [, paymentReceipt] = SAMPLE_MESSAGES
  const app = await openApp(family.head)
  await app.getByText('Up next').waitFor()

  await app.evaluate(
    (message) => window.previewDevice.pushService.pressNotification(message),
    paymentReceipt,
  )

  await expect(app.getByText('All paid up')).toBeVisible()
})
