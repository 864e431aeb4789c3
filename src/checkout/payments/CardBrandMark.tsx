import { StyleSheet, View } from 'react-native'

import type { CardBrand } from '../../api/generated'
import { Icon, Text } from '../../components'
import { radii, useTheme } from '../../theme'

const ABBREVIATIONS = { visa: 'VISA', mastercard: 'MC', amex: 'AMEX', discover: 'DISC' }

type Props = { brand: CardBrand; muted?: boolean }

/** A decorative card shape. The adjacent text names the card. */
export function CardBrandMark({ brand, muted }: Props) {
  const { colors } = useTheme()
  const foreground = muted ? 'textSecondary' : 'onPrimary'
  return (
    <View
      aria-hidden
      style={[styles.mark, { backgroundColor: muted ? colors.surface : colors.primary }]}>
      {brand === 'other' ? (
        <Icon name="credit-card-outline" size={20} color={foreground} />
      ) : (
        <Text variant="tag" color={foreground} maxFontSizeMultiplier={1.1}>
          {ABBREVIATIONS[brand]}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  mark: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
