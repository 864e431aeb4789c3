import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Card, Icon, Text, type IconName } from '../../components'
import { spacing, useIsCompactLayout } from '../../theme'

type Props = {
  title: string
  subtitle: string
  icon?: IconName
  actionLabel?: string
  onPress: () => void
}

const MIN_WIDTH = 128

export function FloatingCard({ title, subtitle, icon, actionLabel, onPress }: Props) {
  const { fontScale } = useWindowDimensions()
  const isCompact = useIsCompactLayout()
  return (
    <Card
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}
      contentStyle={styles.content}>
      {icon && !isCompact && <Icon name={icon} size={28} />}
      <View style={styles.text}>
        <Text variant={icon ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
          {actionLabel ? (
            <Text variant="buttonSmall" color="link">
              {actionLabel}
            </Text>
          ) : null}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { minHeight: 76, flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
