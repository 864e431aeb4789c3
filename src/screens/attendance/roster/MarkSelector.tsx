import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Mark } from '../../../api/generated'
import { Icon, Text, Touchable } from '../../../components'
import { MIN_TOUCH_TARGET, radii, spacing, tones, useTheme } from '../../../theme'

const OPTIONS = [
  { mark: 'present', tone: tones.success },
  { mark: 'late', tone: tones.warning },
  { mark: 'absent', tone: tones.error },
] as const

/** At a font scale of 1. With larger text, the options wrap. */
const MIN_OPTION_WIDTH = 84

type Props = {
  personName: string
  value: Mark | undefined
  disabled: boolean
  onChange: (mark: Mark) => void
}

export function MarkSelector({ personName, value, disabled, onChange }: Props) {
  const { t } = useTranslation('attendance')
  const { colors } = useTheme()
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale
  const unselectedColor = disabled ? 'textSecondary' : 'text'
  return (
    <View role="radiogroup" aria-label={personName} style={styles.group}>
      {OPTIONS.map(({ mark, tone }) => {
        const isSelected = mark === value
        const label = t(`marks.${mark}`)
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-label={`${label}: ${personName}`}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(mark)}
            style={[
              styles.option,
              { flexBasis, borderColor: disabled ? colors.separator : colors.outline },
              isSelected && {
                borderColor: colors[tone.foreground],
                backgroundColor: colors[tone.background],
              },
            ]}>
            {isSelected && <Icon name="check" size={14} color={tone.foreground} />}
            <Text
              variant={isSelected ? 'buttonSmall' : 'bodySmallMedium'}
              color={isSelected ? tone.foreground : unselectedColor}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: MIN_TOUCH_TARGET,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
