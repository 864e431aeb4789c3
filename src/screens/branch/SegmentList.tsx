import { StyleSheet, View } from 'react-native'

import type { SpaceTimeline } from '../../api/generated'
import { Text } from '../../components'
import { joinDetails } from '../../formatting'
import { spacing, useIsCompactLayout } from '../../theme'
import { formatEnds, formatSegmentState } from './spaceStatus'

const TIME_COLUMN_WIDTH = 132

type Props = { space: SpaceTimeline; timeZone: string }

export function SegmentList({ space, timeZone }: Props) {
  const isCompact = useIsCompactLayout()
  return (
    <View style={styles.list}>
      {space.segments.map((segment) => {
        const { start, end } = formatEnds(segment, timeZone)
        return (
          <View key={segment.startsAt} accessible style={!isCompact && styles.line}>
            <Text variant="caption" color="textSecondary" style={styles.time}>
              {`${start} – ${end}`}
            </Text>
            <Text
              variant="caption"
              color={segment.freeSectionCount > 0 ? 'success' : 'text'}
              style={styles.state}>
              {joinDetails(formatSegmentState(space, segment), segment.titles.join(', '))}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.sm },
  time: { minWidth: TIME_COLUMN_WIDTH },
  state: { flexShrink: 1 },
})
