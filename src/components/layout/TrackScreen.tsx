import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Logo } from '../../assets/artwork/Logo'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { InverseTheme, spacing, useStyles, type Theme } from '../../theme'

type Props = { children: ReactNode }

/** A dark full screen with the running track above, and the logo and `children` at the bottom. */
export function TrackScreen({ children }: Props) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.screen}
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}>
      <View style={[styles.spacer, { minHeight: insets.top }]}>
        <View style={styles.artwork}>
          <TrackArtwork />
        </View>
      </View>
      <InverseTheme>
        <View style={styles.content}>
          <Logo size={50} />
          {children}
        </View>
      </InverseTheme>
    </ScrollView>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.header },
    scrollContent: { flexGrow: 1 },
    spacer: { flexGrow: 1 },
    // The lanes fill the upper part of the artwork, so at this height they end above the logo.
    artwork: { position: 'absolute', width: '100%', height: '170%' },
    content: { padding: spacing.xl },
  })
}
