import JsBarcode from 'jsbarcode'
import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { brand } from '../../theme'

type Props = { value: string; label: string }

/** Code 128 requires at least 10 blank modules on each side. */
const QUIET_ZONE_MODULE_COUNT = 12
const HEIGHT = 112
const PRINTABLE_ASCII = /^[ -~]+$/

/** Returns one digit per module, `1` for black. */
function encodeCode128(value: string): string {
  const result: { encodings: { data: string }[] } = { encodings: [] }
  JsBarcode(result, value, { format: 'CODE128' })
  return result.encodings[0].data
}

/** Renders nothing for a `value` that Code 128 cannot encode. */
export function Barcode({ value, label }: Props) {
  if (!PRINTABLE_ASCII.test(value)) return null
  const modules = encodeCode128(value)
  const width = modules.length + 2 * QUIET_ZONE_MODULE_COUNT
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`${-QUIET_ZONE_MODULE_COUNT} 0 ${width} ${HEIGHT}`}
        preserveAspectRatio="none">
        {Array.from(modules.matchAll(/1+/g), (bar) => (
          <Rect
            key={bar.index}
            x={bar.index}
            width={bar[0].length}
            height={HEIGHT}
            fill={brand.ink}
          />
        ))}
      </Svg>
    </View>
  )
}
