import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350

/** True when a narrow window or a large font scale leaves little horizontal space for text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
