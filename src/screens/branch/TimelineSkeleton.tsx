import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonBlock } from '../../components'
import { spacing } from '../../theme'
import { BAR_HEIGHT } from './TimelineBar'

const ROW_COUNT = 4

export function TimelineSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="65%" height={12} />
          <SkeletonBlock height={BAR_HEIGHT} />
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
})
