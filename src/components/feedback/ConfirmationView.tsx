import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import {
  InverseTheme,
  radii,
  spacing,
  useIsCompactLayout,
  useStyles,
  type Theme,
} from '../../theme'
import { Button, type Action } from '../core/Button'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { useAnnouncement } from './useAnnouncement'

type Props = {
  headline: string
  message?: string
  icon?: IconName
  action: Action
  secondaryAction?: Action
  children?: ReactNode
}

/** The full-screen result of a purchase or request. It replaces Screen and Header. */
export function ConfirmationView({
  headline,
  message,
  icon = 'check',
  action,
  secondaryAction,
  children,
}: Props) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompactLayout()
  useAnnouncement(headline)
  return (
    <InverseTheme>
      <ScrollView
        bounces={false}
        style={styles.container}
        contentContainerStyle={styles.scrollContent}>
        <View style={styles.artwork}>
          <TrackArtwork variant="fitted" />
        </View>
        <SafeAreaView edges={['bottom']} style={styles.content}>
          <View style={styles.iconDisc}>
            <Icon name={icon} size={32} color="onAccent" />
          </View>
          <Text role="heading" variant={isCompact ? 'headline' : 'display'}>
            {headline}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <Button {...action} style={styles.action} />
          {secondaryAction && <Button {...secondaryAction} variant="outline" />}
        </SafeAreaView>
      </ScrollView>
    </InverseTheme>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.header },
    scrollContent: { flexGrow: 1 },
    artwork: { flexGrow: 1, minHeight: 160 },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    iconDisc: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
    action: { marginTop: spacing.gutter },
  })
}
