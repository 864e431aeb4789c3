import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Logo } from '../assets/artwork/Logo'
import { brand, InverseTheme, spacing } from '../theme'

type Props = { children?: ReactNode }

/** Continues the native launch screen, with `children` under the logo. */
export function LaunchScreen({ children }: Props) {
  return (
    <InverseTheme>
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <Logo size={72} />
        {children}
      </ScrollView>
    </InverseTheme>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brand.ink },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.xxl,
  },
})
