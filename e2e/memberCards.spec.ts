import { decodeBarcode } from './support/barcodes'
import { expect, test } from './support/fixtures'

test('the barcode holds the member number, on a 320-point phone too', async ({
  family,
  openApp,
}) => {
  const app = await openApp(family.head)
  await app.setViewportSize({ width: 320, height: 568 })

  await app.getByRole('button', { name: /Check in/ }).click()

  const barcode = app.getByRole('img', { name: 'Member barcode for Dana' })
  expect(await decodeBarcode(barcode, 'CODE_128')).toBe(family.dana.memberNumber)
})
