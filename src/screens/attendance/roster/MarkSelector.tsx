import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Mark } from '../../../api/generated'
import { Icon, Text, Touchable } from '../../../components'
import { MIN_TOUCH_TARGET, radii, spacing, tones, useHasLargeText, useTheme } from '../../../theme'

const OPTIONS = [
  { mark: 'present', icon: 'check', tone: tones.success },
  { mark: 'late', icon: 'clock-outline', tone: tones.warning },
  { mark: 'absent', icon: 'close', tone: tones.error },
] as const

type Props = {
  personName: string
  value: Mark | undefined
  disabled: boolean
  onChange: (mark: Mark) => void
  onSelectedPress: () => void
}

export function MarkSelector({ personName, value, disabled, onChange, onSelectedPress }: Props) {
  const { t } = useTranslation('attendance')
  const { colors } = useTheme()
  const hasLargeText = useHasLargeText()
  const unselectedColor = disabled ? 'textSecondary' : 'text'
  return (
    <View role="radiogroup" aria-label={personName} style={styles.group}>
      {OPTIONS.map(({ mark, icon, tone }) => {
        const isSelected = mark === value
        const label = t(`marks.${mark}`)
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={`${label}: ${personName}`}
            aria-checked={isSelected}
            accessibilityHint={isSelected ? t('history.openHint') : undefined}
            disabled={disabled}
            onPress={() => (isSelected ? onSelectedPress() : onChange(mark))}
            style={[
              styles.option,
              hasLargeText && styles.largeTextOption,
              { borderColor: disabled ? colors.separator : colors.outline },
              isSelected && {
                borderColor: colors[tone.foreground],
                backgroundColor: colors[tone.background],
              },
            ]}>
            {isSelected && <Icon name={icon} size={16} color={tone.foreground} />}
            <Text variant="tag" color={isSelected ? tone.foreground : unselectedColor}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  largeTextOption: { flexDirection: 'row', gap: spacing.xs },
})
