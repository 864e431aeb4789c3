import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Skeleton } from './Skeleton'
import { SkeletonBlock } from './SkeletonBlock'

type Props = { hasArtwork?: boolean }

export function DetailSkeleton({ hasArtwork }: Props) {
  return (
    <Skeleton>
      {hasArtwork && <SkeletonBlock height={120} radius={0} />}
      <View style={styles.lines}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="70%" height={26} />
        <SkeletonBlock width="55%" height={14} />
      </View>
      <View style={styles.lines}>
        <SkeletonBlock height={14} />
        <SkeletonBlock height={14} />
        <SkeletonBlock width="80%" height={14} />
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, padding: spacing.gutter },
})
