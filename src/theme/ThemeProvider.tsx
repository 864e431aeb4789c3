import { useMemo, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { createPaperTheme } from './libraryThemes'
import { darkTheme, lightTheme } from './themes'
import { ThemeContext } from './useTheme'

type Appearance = 'system' | 'light' | 'dark'

type Props = { appearance?: Appearance; children: ReactNode }

export function ThemeProvider({ appearance = 'system', children }: Props) {
  const systemScheme = useColorScheme()
  const scheme = appearance === 'system' ? systemScheme : appearance
  const theme = scheme === 'dark' ? darkTheme : lightTheme
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  )
}
