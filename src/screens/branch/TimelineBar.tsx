import { StyleSheet, View, type ViewStyle } from 'react-native'

import type { PeriodResponse, SpaceTimeline, TimelineSegment } from '../../api/generated'
import { containsTime } from '../../branches/openingStatus'
import { spacing, useStyles, type Theme } from '../../theme'
import { getDuration, getFraction } from './timeline'

export const BAR_HEIGHT = 12

type Props = { space: SpaceTimeline; window: PeriodResponse; now: number }

/** Decorative: SpaceRow gives the same information as text. */
export function TimelineBar({ space, window, now }: Props) {
  const styles = useStyles(createStyles)

  function getSegmentStyle({ isClosed, freeSectionCount }: TimelineSegment): ViewStyle {
    if (isClosed) return styles.closed
    if (freeSectionCount === 0) return styles.inUse
    return freeSectionCount === space.sectionCount ? styles.free : styles.partlyFree
  }

  return (
    <View aria-hidden style={styles.bar}>
      {space.segments.map((segment) => (
        <View key={segment.startsAt} style={{ flex: getDuration(segment) / getDuration(window) }}>
          <View style={[styles.segment, getSegmentStyle(segment)]} />
        </View>
      ))}
      {containsTime(window, now) && (
        <View style={[styles.marker, { left: `${100 * getFraction(window, now)}%` }]} />
      )}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: { height: BAR_HEIGHT + spacing.sm, flexDirection: 'row', alignItems: 'center' },
    segment: { height: BAR_HEIGHT, marginHorizontal: 1, borderRadius: 2 },
    free: { backgroundColor: colors.available },
    partlyFree: { backgroundColor: colors.available, opacity: 0.45 },
    inUse: { backgroundColor: colors.outline },
    closed: { height: 2, backgroundColor: colors.outline },
    marker: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 3,
      marginLeft: -1.5,
      borderRadius: 2,
      backgroundColor: colors.text,
    },
  })
}
