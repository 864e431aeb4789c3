import type { Page } from '@playwright/test'

/** From the program list, opens the first step of the wizard for Winter Basketball. */
export async function openWizard(app: Page): Promise<void> {
  await app.getByRole('button', { name: /Winter Basketball/ }).click()
  await app.getByRole('button', { name: 'Register' }).click()
}

export async function selectParticipants(app: Page, names: string[]): Promise<void> {
  for (const name of names) await app.getByRole('checkbox', { name }).check()
  await app.getByRole('button', { name: 'Next' }).click()
  await app.getByText("Who's taking part?").waitFor({ state: 'detached' })
}

export async function signWaiver(app: Page): Promise<void> {
  await app.getByRole('button', { name: /Read and sign/ }).click()
  await app.getByRole('checkbox', { name: /I have read and agree/ }).click()
  await app.getByLabel('Your full name').fill('Dana Whitfield')
  await app.getByRole('button', { name: 'Sign', exact: true }).click()
  await app.getByText('Everything is signed.').waitFor()
}

export async function confirmHealth(app: Page): Promise<void> {
  await app.getByRole('button', { name: 'Confirm', exact: true }).click()
}
