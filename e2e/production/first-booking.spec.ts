import { expect, test, type Page } from '@playwright/test'
import moment, { type Moment } from 'moment-timezone'

import { confirmHealth, selectParticipants } from '../support/programs'
import { signIn } from '../support/signIn'
import { addBranch, addClass, addMembershipType, addProgram, fillFields } from './backOfficeSteps'
import { Installation } from './Installation'

const TIMEZONE = 'America/Chicago'
const ADMIN = { email: 'manager@example.org', password: 'lakeview-back-office' }
const MEMBER = { email: 'noor@example.org', password: 'a-new-member-password' }
const CLASS_DAY = moment.tz(TIMEZONE).add(2, 'days')

async function selectDay(app: Page, day: Moment): Promise<void> {
  await app.getByRole('button', { name: /show month/ }).click()
  if (!day.isSame(moment(), 'month')) await app.getByRole('button', { name: 'Next month' }).click()
  await app.getByRole('radio', { name: day.format('dddd, MMMM D, YYYY') }).click()
}

let installation: Installation
let admin: Page
let app: Page

// Starting an installation is slow, so each test continues from the state that the last one left.
test.describe.configure({ mode: 'serial' })

test.beforeAll(async ({ browser }) => {
  installation = new Installation(test.info().outputPath('installation'))
  await installation.start()
  admin = await browser.newPage({
    baseURL: installation.apiUrl,
    viewport: { width: 1280, height: 800 },
  })
  app = await (await browser.newContext()).newPage()
})

test.afterAll(async () => {
  // An open app would keep reconnecting to the stopped API.
  await app?.close()
  await admin?.close()
  await installation.stop()
})

test('create-admin gives access to an empty back office', async () => {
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
})

test('the admin sets up a branch with a class and a program', async () => {
  await addBranch(admin, TIMEZONE)
  await addMembershipType(admin)
  await addClass(admin, CLASS_DAY)
  await addProgram(admin, moment.tz(TIMEZONE).add(2, 'weeks'))
})

test('the worker imports the member file', async () => {
  await admin.getByRole('link', { name: 'Members', exact: true }).click()
  await admin.getByRole('link', { name: 'Member import' }).click()
  await admin.getByRole('link', { name: 'Upload member file' }).click()
  await admin.getByLabel('Member file').setInputFiles('e2e/production/members.csv')
  await admin.getByRole('button', { name: 'Upload and preview' }).click()
  await admin.getByRole('button', { name: 'Import members' }).click()

  await expect(admin.getByText('The import is complete.')).toBeVisible()
})

test('an invitation reaches the mail server', async () => {
  await admin.getByRole('link', { name: 'Members', exact: true }).click()
  await admin.getByRole('link', { name: 'People', exact: true }).click()
  await admin.getByRole('link', { name: /Noor/ }).click()
  await admin.getByRole('link', { name: 'Send invitation' }).click()
  await admin.getByRole('button', { name: 'Send invitation' }).click()

  await expect
    .poll(() => installation.readMail())
    .toMatchObject([{ to: [{ address: MEMBER.email }] }])
})

test('the mailed link sets a password', async () => {
  const [mail] = await installation.readMail()
  const [link] = mail!.text!.match(/http\S+token=\S+/)!
  await app.goto(link)
  await app.getByLabel('New password').fill(MEMBER.password)
  await app.getByRole('button', { name: 'Save password' }).click()

  await expect(app.getByRole('heading', { name: 'Password saved' })).toBeVisible()
})

test('the member signs in to the app', async () => {
  await app.goto('/')
  await signIn(app, MEMBER)

  await expect(app.getByRole('heading', { name: 'Hi, Noor' })).toBeVisible()
})

test('the member books the class', async () => {
  await app.getByRole('tab', { name: 'Book' }).click()
  await selectDay(app, CLASS_DAY)
  await app.getByRole('button', { name: 'Book: Sunset Yoga' }).click()
  await app.getByRole('button', { name: 'Book for Noor' }).click()

  await expect(app.getByText('Booked: Noor')).toBeVisible()
})

test('without a gateway, the price of a program is due at the desk', async () => {
  await app.getByRole('tab', { name: 'Programs' }).click()
  await app.getByRole('button', { name: /Pottery Workshop/ }).click()
  await app.getByRole('button', { name: 'Register' }).click()
  await selectParticipants(app, ['Noor'])
  await confirmHealth(app)
  await app.getByRole('button', { name: 'Continue to payment' }).click()
  await app.getByRole('button', { name: 'Confirm registration' }).click()

  await expect(app.getByText('$45.00 due')).toBeVisible()
})

test('a payment recorded at the desk shows in the app', async () => {
  await admin.getByRole('link', { name: 'Billing', exact: true }).click()
  await admin.getByRole('link', { name: /Pottery Workshop/ }).click()
  const invoiceId = admin.url().split('/').at(-1)
  await admin.getByRole('link', { name: 'Record payment' }).click()
  await admin.getByRole('button', { name: 'Record payment' }).click()
  await expect(admin.getByText('Payment of $45.00 recorded.')).toBeVisible()
  await app.goto(`/invoices/${invoiceId}`)

  await expect(app.getByText('Paid', { exact: true }).first()).toBeVisible()
})

test('the log holds no name, email address or token', async () => {
  expect(await installation.readLog()).not.toMatch(/Noor|Haddad|@example\.org|token=/)
})
