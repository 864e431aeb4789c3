import { useMemo, type ReactNode } from 'react'
import { createInverseTheme } from './themes'
import { ThemeContext, useTheme } from './useTheme'

type Props = { children: ReactNode }

/** Gives its children light-on-dark tokens, for content drawn on the header color. */
export function InverseTheme({ children }: Props) {
  const theme = useTheme()
  const inverseTheme = useMemo(() => createInverseTheme(theme), [theme])
  return <ThemeContext value={inverseTheme}>{children}</ThemeContext>
}
