import { signInToBackOffice } from './support/backOffice'
import { expect, test } from './support/fixtures'

test('two cards scanned in a row are both checked in without a click', async ({
  data,
  family,
  page,
}) => {
  await signInToBackOffice(page, data, family)
  await page.goto('/admin/check-in')
  await page.getByRole('link', { name: 'Sell a day pass' }).focus()

  await page.keyboard.type(`${family.ava.memberNumber}\n${family.theo.memberNumber}\n`)

  await expect(page.getByText('2 visits today')).toBeVisible()
  await expect(page.getByRole('textbox', { name: /^Scan a card/ })).toBeFocused()
})
