import { createContext, type ComponentRef } from 'react'
import type { View } from 'react-native'

export type ViewRef = ComponentRef<typeof View>

/** Scrolls the enclosing ScrollContent to one of its descendants. */
export const ScrollIntoViewContext = createContext<((view: ViewRef) => void) | null>(null)
