import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_TARGET, radii, spacing, tones, useHasLargeText, useTheme } from '../../theme'
import type { Action } from '../core/Button'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { Touchable } from '../core/Touchable'
import { useAnnouncement } from './useAnnouncement'

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const

/** A longer message gets the full width, with the action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 80

type Props = {
  message: string
  title?: string
  tone?: keyof typeof DEFAULT_ICONS
  icon?: IconName
  action?: Action
  style?: StyleProp<ViewStyle>
}

export function Notice({ message, title, tone = 'neutral', icon, action, style }: Props) {
  const { colors } = useTheme()
  const isActionWrapped = useHasLargeText() || message.length > MAX_INLINE_MESSAGE_LENGTH
  const { foreground, background } = tones[tone]
  useAnnouncement(tone === 'error' ? message : undefined)
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.content}>
        {title ? (
          <Text variant="buttonSmall" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isActionWrapped && styles.wrappedAction]}>
          <Text variant="buttonSmall" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: {
    maxWidth: '35%',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  wrappedAction: { width: '100%', maxWidth: '100%', marginBottom: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
})
