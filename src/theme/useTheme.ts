import { createContext, useContext, useMemo } from 'react'
import { lightTheme, type Theme } from './themes'

export const ThemeContext = createContext(lightTheme)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Memoizes theme-derived styles. `createStyles` must be declared at module level. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
