import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { radii, spacing, tones, useHasLargeText, useIsCompactLayout, useTheme } from '../../theme'
import type { Action } from '../core/Button'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { NoticeAction } from './NoticeAction'
import { useAnnouncement } from './useAnnouncement'

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const

/** A longer message gets the full width, with the action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 80
/** The same limit in a compact layout, where the title counts too. */
const MAX_COMPACT_INLINE_TEXT_LENGTH = 48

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
  const isCompact = useIsCompactLayout()
  const isLong = isCompact
    ? `${title ?? ''}${message}`.length > MAX_COMPACT_INLINE_TEXT_LENGTH
    : message.length > MAX_INLINE_MESSAGE_LENGTH
  const isActionWrapped = useHasLargeText() || isLong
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
        <NoticeAction
          label={action.label}
          color={foreground}
          isWrapped={isActionWrapped}
          onPress={action.onPress}
        />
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
})
