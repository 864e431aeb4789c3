import type { StackNavigationOptions } from '@react-navigation/stack'

import { useReduceMotion } from '../theme'

export function useStackOptions(): StackNavigationOptions {
  const reduceMotion = useReduceMotion()
  return {
    animation: reduceMotion ? 'none' : undefined,
    headerShown: false,
  }
}
