import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonBlock } from '../../components'
import { radii, spacing } from '../../theme'

export function CameraSkeleton() {
  return (
    <Skeleton>
      <View style={styles.container}>
        <SkeletonBlock height={360} radius={radii.card} />
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock width="70%" height={14} />
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
})
