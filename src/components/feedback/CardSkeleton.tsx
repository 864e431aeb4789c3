import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Card } from '../content/Card'
import { Skeleton } from './Skeleton'
import { SkeletonBlock } from './SkeletonBlock'

type Props = { cardCount?: number }

export function CardSkeleton({ cardCount = 3 }: Props) {
  return (
    <Skeleton>
      <View style={styles.list}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card
            key={index}
            cover={<SkeletonBlock height={92} radius={0} />}
            contentStyle={styles.lines}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock width="20%" height={18} />
          </Card>
        ))}
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  lines: { gap: spacing.sm },
})
