import { useWindowDimensions } from 'react-native'

import { COMPACT_FONT_SCALE_LIMIT } from './typography'

const MIN_REGULAR_WIDTH = 350

/** True when text is so large that it needs a row's whole width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT
}

/** True when a narrow window or a large font scale leaves little horizontal space for text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
