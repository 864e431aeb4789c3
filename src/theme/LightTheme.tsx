import type { ReactNode } from 'react'
import { lightTheme } from './themes'
import { ThemeContext } from './useTheme'

type Props = { children: ReactNode }

/** Gives its children the light tokens in every appearance, for tickets and barcodes. */
export function LightTheme({ children }: Props) {
  return <ThemeContext value={lightTheme}>{children}</ThemeContext>
}
