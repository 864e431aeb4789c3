import { expect, test, type Page } from '@playwright/test'
import moment, { type Moment } from 'moment-timezone'

import { confirmHealth, selectParticipants } from '../support/programs'
import { signIn } from '../support/signIn'
import { addBranch, addClass, addMembershipType, addProgram, fillFields } from './backOfficeSteps'
import { Installation } from './Installation'

const TIMEZONE = 'America/Chicago'
const ADMIN = { email: 'manager@example.org', password: 'lakeview-back-office' }
const MEMBER = { email: 'noor@example.org', password: 'a-new-member-password' }

async function selectDay(app: Page, day: Moment): Promise<void> {
  await app.getByRole('button', { name: /show month/ }).click()
  if (!day.isSame(moment(), 'month')) await app.getByRole('button', { name: 'Next month' }).click()
  await app.getByRole('radio', { name: day.format('dddd, MMMM D, YYYY') }).click()
}

let installation: Installation

test.beforeEach(async () => {
  installation = new Installation(test.info().outputDir)
  await installation.start()
})

test.afterEach(async ({ page }) => {
  // Otherwise the app keeps reconnecting to the stopped API.
  await page.close()
  await installation.stop()
})

test('a center goes from an empty database to its first booking', async ({
  browser,
  page: app,
}) => {
  const admin = await browser.newPage({
    baseURL: installation.apiUrl,
    viewport: { width: 1280, height: 800 },
  })
  const classDay = moment.tz(TIMEZONE).add(2, 'days')

  await test.step('the first admin sets up a branch', async () => {
    installation.runModule(
      'fieldhouse',
      'create-admin',
      `--email=${ADMIN.email}`,
      `--password=${ADMIN.password}`,
    )
    await admin.goto('/admin')
    await fillFields(admin, { Email: ADMIN.email, Password: ADMIN.password })
    await admin.getByRole('button', { name: 'Sign in' }).click()
    await expect(admin.getByText('1. Add a branch')).toBeVisible()
    await addBranch(admin, TIMEZONE)
    await addMembershipType(admin)
    await addClass(admin, classDay)
    await addProgram(admin, moment.tz(TIMEZONE).add(2, 'weeks'))
  })

  await test.step('the admin imports the members', async () => {
    await admin.getByRole('link', { name: 'Members', exact: true }).click()
    await admin.getByRole('link', { name: 'Member import' }).click()
    await admin.getByRole('link', { name: 'Upload member file' }).click()
    await admin.getByLabel('Member file').setInputFiles('e2e/production/members.csv')
    await admin.getByRole('button', { name: 'Upload and preview' }).click()
    await admin.getByRole('button', { name: 'Import members' }).click()
    await expect(admin.getByText('The import is complete.')).toBeVisible()
  })

  await test.step('the admin invites one member', async () => {
    await admin.getByRole('link', { name: 'Members', exact: true }).click()
    await admin.getByRole('link', { name: 'People', exact: true }).click()
    await admin.getByRole('link', { name: /Noor/ }).click()
    await admin.getByRole('link', { name: 'Send invitation' }).click()
    await admin.getByRole('button', { name: 'Send invitation' }).click()
    await expect
      .poll(() => installation.readMail())
      .toMatchObject([{ to: [{ address: MEMBER.email }] }])
  })

  await test.step('the member follows the mailed link and signs in to the app', async () => {
    const [mail] = await installation.readMail()
    const [link] = mail!.text!.match(/http\S+token=\S+/)!
    await app.goto(link)
    await app.getByLabel('New password').fill(MEMBER.password)
    await app.getByRole('button', { name: 'Save password' }).click()
    await expect(app.getByRole('heading', { name: 'Password saved' })).toBeVisible()
    await app.goto('/')
    await signIn(app, MEMBER)
    await expect(app.getByRole('heading', { name: 'Welcome back, Noor' })).toBeVisible()
  })

  await test.step('the member books the class', async () => {
    await app.getByRole('tab', { name: 'Book' }).click()
    await selectDay(app, classDay)
    await app.getByRole('button', { name: 'Book: Sunset Yoga' }).click()
    await app.getByRole('button', { name: 'Book for Noor' }).click()
    await expect(app.getByText('Booked: Noor')).toBeVisible()
  })

  await test.step('the member registers for the program, to pay at the desk', async () => {
    await app.getByRole('tab', { name: 'Programs' }).click()
    await app.getByRole('button', { name: /Pottery Workshop/ }).click()
    await app.getByRole('button', { name: 'Register' }).click()
    await selectParticipants(app, ['Noor'])
    await confirmHealth(app)
    await app.getByRole('button', { name: 'Continue to payment' }).click()
    await app.getByRole('button', { name: 'Confirm registration' }).click()
    await expect(app.getByText('$45.00 due')).toBeVisible()
  })

  await test.step('the admin records the payment, and the member sees it', async () => {
    await admin.getByRole('link', { name: 'Billing', exact: true }).click()
    await admin.getByRole('link', { name: /Pottery Workshop/ }).click()
    const invoiceId = admin.url().split('/').at(-1)
    await admin.getByRole('link', { name: 'Record payment' }).click()
    await admin.getByRole('button', { name: 'Record payment' }).click()
    await expect(admin.getByText('Payment of $45.00 recorded.')).toBeVisible()
    await app.goto(`/invoices/${invoiceId}`)
    await expect(app.getByText('Paid', { exact: true }).first()).toBeVisible()
  })

  await test.step('the log names nobody', async () => {
    expect(await installation.readLog()).not.toMatch(/Noor|Haddad|@example\.org|token=/)
  })

  await admin.close()
})
