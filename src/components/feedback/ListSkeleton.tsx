import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '../../theme'
import { Row } from '../content/Row'
import { Skeleton } from './Skeleton'
import { SkeletonBlock } from './SkeletonBlock'

type Props = { rowCount?: number; leading?: 'avatar' | 'badge' | 'none'; hasButton?: boolean }

export function ListSkeleton({ rowCount = 6, leading = 'none', hasButton }: Props) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          {leading !== 'none' && (
            <SkeletonBlock
              width={44}
              height={44}
              radius={leading === 'avatar' ? radii.pill : radii.control}
            />
          )}
          <View style={styles.lines}>
            {hasButton && <SkeletonBlock width="50%" height={12} />}
            <SkeletonBlock width="78%" height={16} />
            <SkeletonBlock width="60%" height={12} />
          </View>
          {hasButton && <SkeletonBlock width={84} height={44} />}
        </Row>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
})
