import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SpaceResponse } from '../../api/generated'
import { Text } from '../../components'
import { formatPrice, joinDetails } from '../../formatting'
import { spacing, useIsCompactLayout } from '../../theme'

type Props = { space: SpaceResponse }

export function SpaceSummary({ space }: Props) {
  const { t } = useTranslation('rentals')
  const isCompact = useIsCompactLayout()
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <View style={styles.details}>
        <Text variant="subtitle">{space.name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(space.branch.name, t('maxHeadcount', { count: space.maxHeadcount }))}
        </Text>
      </View>
      <Text variant="heading">
        {formatPrice(space.hourlyCents, space.branch.currency)}
        {space.hourlyCents > 0 && (
          <Text variant="caption" color="textSecondary">{` ${t('perHour')}`}</Text>
        )}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  column: { gap: spacing.xs },
  details: { flexShrink: 1, gap: spacing.xxs },
})
