import type { Page } from '@playwright/test'

/** Test cards of server/dev/fake_payment_gateway.py. */
export const CARD_NUMBERS = {
  success: '4242424242424242',
  declined: '4000000000000002',
  timeout: '4000000000000119',
}

export async function fillCardForm(app: Page, number = CARD_NUMBERS.success): Promise<void> {
  await app.getByLabel('Card number').pressSequentially(number)
  await app.getByLabel('Expiration date').fill(`08/${new Date().getFullYear() + 2}`)
  await app.getByLabel('Security code').fill('123')
}
