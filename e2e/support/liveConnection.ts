import type { Page } from '@playwright/test'

/** Restarts the app at `target` and waits until the server has accepted its WebSocket. */
export async function openWithLiveConnection(page: Page, target: string): Promise<void> {
  // Ends the previous launch, whose socket would otherwise satisfy the wait.
  await page.goto('about:blank')
  const readyMessage = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'))
  await Promise.all([readyMessage, page.goto(`/${target}`)])
}
