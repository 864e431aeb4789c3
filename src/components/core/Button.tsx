import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TOUCH_TARGET, radii, spacing, useTheme, type ColorName } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type Action = { label: string; onPress: () => void }

type Variant = 'primary' | 'outline' | 'inverse' | 'link' | 'destructive'

type Props = Action & {
  variant?: Variant
  small?: boolean
  icon?: IconName
  loading?: boolean
  /** Shown under the button. */
  caption?: string
  /** Disables the button and replaces `caption`. */
  disabledReason?: string | null
  /** Disables the button where the reason is already visible elsewhere on the screen. */
  disabled?: boolean
  'aria-label'?: string
  style?: StyleProp<ViewStyle>
}

type ButtonColors = { foreground: ColorName; background?: ColorName; border?: ColorName }

const VARIANT_COLORS: Record<Variant, ButtonColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'text', border: 'primary' },
  inverse: { foreground: 'header', background: 'onHeader' },
  link: { foreground: 'link' },
  destructive: { foreground: 'onPrimary', background: 'error' },
}

function getButtonColors(variant: Variant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) {
    return VARIANT_COLORS[variant]
  }
  return { foreground: 'textSecondary', background: variant === 'link' ? undefined : 'separator' }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  small = false,
  icon,
  loading = false,
  caption,
  disabledReason,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: Props) {
  const { colors } = useTheme()
  const isDisabled = disabled || Boolean(disabledReason)
  const visibleCaption = disabledReason || caption
  const isLink = variant === 'link'
  const { foreground, background, border } = getButtonColors(variant, isDisabled)
  const labelVariant = small ? 'buttonSmall' : 'button'
  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={ariaLabel}
        aria-busy={loading}
        accessibilityHint={visibleCaption}
        disabled={isDisabled || loading}
        onPress={() => onPress()}
        style={[
          styles.button,
          small && styles.small,
          isLink && styles.link,
          background && { backgroundColor: colors[background] },
          border && { borderColor: colors[border], borderWidth: 1.5 },
        ]}>
        {loading && (
          <View aria-hidden>
            <ActivityIndicator color={colors[foreground]} />
          </View>
        )}
        {icon && !loading && (
          <Icon name={icon} size={small || isLink ? 18 : 20} color={foreground} />
        )}
        <Text
          variant={isLink ? 'bodySmallMedium' : labelVariant}
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {visibleCaption ? (
        <Text variant="caption" color="textSecondary" align="center">
          {visibleCaption}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: MIN_TOUCH_TARGET, minWidth: 84, paddingHorizontal: spacing.md },
  link: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
})
