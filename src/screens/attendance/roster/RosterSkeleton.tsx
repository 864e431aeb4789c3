import { StyleSheet } from 'react-native'

import { Row, Skeleton, SkeletonBlock } from '../../../components'
import { MIN_TOUCH_TARGET, spacing } from '../../../theme'

const ROW_COUNT = 9

export function RosterSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} style={styles.row}>
          <SkeletonBlock width="40%" height={18} />
          <SkeletonBlock width="45%" height={MIN_TOUCH_TARGET} />
        </Row>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingVertical: spacing.xs },
})
