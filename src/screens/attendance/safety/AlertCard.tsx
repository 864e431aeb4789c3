import { StyleSheet, View } from 'react-native'

import { Icon, NoticeAction, Text, type Action, type IconName } from '../../../components'
import { radii, spacing, useIsCompactLayout, useTheme, type ColorName } from '../../../theme'

type Props = {
  icon: IconName
  tone: { foreground: ColorName; background: ColorName }
  title: string
  caption: string
  action?: Action & { 'aria-label': string }
}

export function AlertCard({ icon, tone, title, caption, action }: Props) {
  const { colors } = useTheme()
  const isCompact = useIsCompactLayout()
  return (
    <View style={[styles.card, { backgroundColor: colors[tone.background] }]}>
      <View accessible style={styles.content}>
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
      {action && <NoticeAction {...action} color={tone.foreground} isWrapped={isCompact} />}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
})
