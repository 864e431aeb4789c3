import { StyleSheet } from 'react-native'
import { fonts, radii, spacing, type Theme } from '../../theme'

export function createInputStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      minHeight: 48,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.card,
    },
    text: {
      paddingVertical: spacing.md,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    multiline: { textAlignVertical: 'top' },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
  })
}
