import { createContext, useContext, useEffect, useId, useState, useSyncExternalStore } from 'react'

/** Time for iOS to finish dismissing one modal before the next is presented. */
const PRESENTATION_DELAY_MS = 50

/** Tracks the open sheets that share a presenting view controller, most recent last. */
export function createSheetStack() {
  let sheetIds: string[] = []
  const listeners = new Set<() => void>()

  function setSheetIds(nextSheetIds: string[]) {
    sheetIds = nextSheetIds
    listeners.forEach((listener) => listener())
  }

  return {
    addSheet: (sheetId: string) => setSheetIds([...sheetIds, sheetId]),
    removeSheet: (sheetId: string) => setSheetIds(sheetIds.filter((id) => id !== sheetId)),
    isTopSheet: (sheetId: string) => sheetIds[sheetIds.length - 1] === sheetId,
    subscribe(listener: () => void) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

export const SheetStackContext = createContext(createSheetStack())

/**
 * iOS cannot present a Modal while a sibling Modal is presented. Of the sibling sheets that are
 * `visible`, this returns true only for the one opened last.
 */
export function useIsPresented(visible: boolean): boolean {
  const sheetId = useId()
  const stack = useContext(SheetStackContext)
  const isTopSheet = useSyncExternalStore(stack.subscribe, () => stack.isTopSheet(sheetId))
  const [isPresented, setIsPresented] = useState(false)

  useEffect(() => {
    if (visible) {
      stack.addSheet(sheetId)
      return () => stack.removeSheet(sheetId)
    }
  }, [sheetId, stack, visible])

  useEffect(() => {
    if (isTopSheet) {
      const timer = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS)
      return () => {
        clearTimeout(timer)
        setIsPresented(false)
      }
    }
  }, [isTopSheet])

  return visible && isPresented
}
