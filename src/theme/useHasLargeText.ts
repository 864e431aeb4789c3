import { useWindowDimensions } from 'react-native'

import { COMPACT_FONT_SCALE_LIMIT } from './typography'

/** True when text is so large that it needs a row's whole width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT
}
