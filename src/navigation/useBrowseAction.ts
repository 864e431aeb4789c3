import { useMe } from '../api/MeContext'
import type { Action } from '../components/core/Button'
import { BOOK_SEGMENTS, type BookSegment } from './params'
import { useOpenTab } from './useOpenTab'

/** Returns an action that opens the Book tab, unless the member lacks the tab or `segment`. */
export function useBrowseAction(label: string, segment?: BookSegment): Action | undefined {
  const { features } = useMe()
  const openTab = useOpenTab()
  const segments = segment ? [segment] : BOOK_SEGMENTS
  if (!segments.some((name) => features.includes(name))) return undefined
  return { label, onPress: () => openTab('Book', segment && { segment }) }
}
