import { StyleSheet, View } from 'react-native'
import { THUMBNAIL_SIZE } from '../../assets/artwork/ArtworkThumbnail'
import { radii, spacing } from '../../theme'
import { Row } from '../content/Row'
import { Skeleton } from './Skeleton'
import { SkeletonBlock } from './SkeletonBlock'

type Props = {
  rowCount?: number
  leading?: 'avatar' | 'badge' | 'thumbnail' | 'none'
  hasButton?: boolean
}

export function ListSkeleton({ rowCount = 6, leading = 'none', hasButton }: Props) {
  const leadingSize = leading === 'thumbnail' ? THUMBNAIL_SIZE : 44
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          {leading !== 'none' && (
            <SkeletonBlock
              width={leadingSize}
              height={leadingSize}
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
