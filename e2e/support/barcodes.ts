import type { Locator } from '@playwright/test'
import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatReader,
  RGBLuminanceSource,
} from '@zxing/library'
import { PNG } from 'pngjs'

/** Decodes the pixels of `element`, as a scanner does. Throws if they hold no code in `format`. */
export async function decodeBarcode(element: Locator, format: 'QR_CODE' | 'CODE_128') {
  const { data, width, height } = PNG.sync.read(await element.screenshot())
  // A code is black on white, so the first of the four channels is its luminance.
  const luminances = Uint8ClampedArray.from(data.filter((_value, index) => index % 4 === 0))
  const source = new RGBLuminanceSource(luminances, width, height)
  const hints = new Map<DecodeHintType, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, [BarcodeFormat[format]]],
    // The image is one upright code. Without this hint, ZXing searches for the finder patterns and
    // fails on about 1 in 20 valid QR codes, depending on their random content.
    [DecodeHintType.PURE_BARCODE, true],
  ])
  return new MultiFormatReader()
    .decode(new BinaryBitmap(new HybridBinarizer(source)), hints)
    .getText()
}
