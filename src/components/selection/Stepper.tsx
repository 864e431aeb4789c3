import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { radii, useStyles, type Theme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'

type Props = {
  /** Completes the buttons' labels: "Increase <label>". */
  label: string
  value: number
  min?: number
  max: number
  onChange: (value: number) => void
}

export function Stepper({ label, value, min = 0, max, onChange }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)

  function changeValue(nextValue: number) {
    onChange(nextValue)
    AccessibilityInfo.announceForAccessibility(String(nextValue))
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('stepper.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('stepper.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
    },
    value: { minWidth: 24 },
  })
}
