import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, type IconName } from '../../../components'
import { radii, spacing, useIsCompactLayout, useTheme, type ColorName } from '../../../theme'

type Props = {
  icon: IconName
  tone: { foreground: ColorName; background: ColorName }
  title: string
  caption: string
  button?: ReactNode
}

export function AlertCard({ icon, tone, title, caption, button }: Props) {
  const { colors } = useTheme()
  const isCompact = useIsCompactLayout()
  return (
    <View
      style={[styles.card, !isCompact && styles.row, { backgroundColor: colors[tone.background] }]}>
      <View accessible style={[styles.row, !isCompact && styles.fill]}>
        <Icon name={icon} color={tone.foreground} />
        <View style={styles.fill}>
          <Text variant="bodyMedium" color={tone.foreground}>
            {title}
          </Text>
          <Text variant="bodySmall" color={tone.foreground}>
            {caption}
          </Text>
        </View>
      </View>
      {button}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
})
