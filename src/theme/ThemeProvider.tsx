import { useMemo, type PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { createPaperTheme } from './libraryThemes'
import { createInverseTheme, darkTheme, lightTheme } from './themes'
import { ThemeContext, useTheme } from './useTheme'

type Appearance = 'system' | 'light' | 'dark'

type Props = PropsWithChildren<{ appearance?: Appearance }>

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

/** Gives its children light-on-dark tokens, for content drawn on the header color. */
export function InverseTheme({ children }: PropsWithChildren) {
  const theme = useTheme()
  const inverseTheme = useMemo(() => createInverseTheme(theme), [theme])
  return <ThemeContext value={inverseTheme}>{children}</ThemeContext>
}

/** Gives its children the light tokens in every appearance, for tickets and barcodes. */
export function LightTheme({ children }: PropsWithChildren) {
  return <ThemeContext value={lightTheme}>{children}</ThemeContext>
}
