import { StyleSheet } from 'react-native'

import { Row, Skeleton, SkeletonBlock } from '../../../components'
import { MIN_TOUCH_TARGET } from '../../../theme'

const ROW_COUNT = 5

export function RosterSkeleton() {
  return (
    <Skeleton>
      <Row style={styles.row}>
        <SkeletonBlock width="55%" height={22} />
        <SkeletonBlock width="40%" height={12} />
      </Row>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} style={styles.row}>
          <SkeletonBlock width="45%" height={18} />
          <SkeletonBlock height={MIN_TOUCH_TARGET} />
        </Row>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'flex-start' },
})
