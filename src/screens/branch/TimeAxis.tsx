import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

import type { PeriodResponse } from '../../api/generated'
import { containsTime } from '../../branches/openingStatus'
import { Text } from '../../components'
import { COMPACT_FONT_SCALE_LIMIT, spacing, typography } from '../../theme'
import { formatShortTime, getDuration, getFraction, HOUR_MS } from './timeline'

/** A label that is closer to "Now" than this, in points at the default text size, is hidden. */
const LABEL_WIDTH = 66
const MIN_DURATION_FOR_INNER_LABELS = 6 * HOUR_MS

type Props = { window: PeriodResponse; now: number; timeZone: string }

export function TimeAxis({ window, now, timeZone }: Props) {
  const { t } = useTranslation('branch')
  const dimensions = useWindowDimensions()
  const fontScale = Math.min(dimensions.fontScale, COMPACT_FONT_SCALE_LIMIT)
  const minDistance = (LABEL_WIDTH * fontScale) / (dimensions.width - 2 * spacing.gutter)
  const hasNow = containsTime(window, now)
  const nowFraction = getFraction(window, now)
  const labels = listLabelTimes(window)
    .map((time) => ({ fraction: getFraction(window, time), text: formatShortTime(time, timeZone) }))
    .filter(({ fraction }) => !hasNow || Math.abs(fraction - nowFraction) > minDistance)

  function renderLabel(fraction: number, text: string, isNow = false) {
    const isAtEnd = !isNow && (fraction === 0 || fraction === 1)
    const endStyle = fraction === 0 ? styles.firstLabel : styles.lastLabel
    return (
      <Text
        key={fraction}
        variant={isNow ? 'tag' : 'caption'}
        color={isNow ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={isAtEnd ? endStyle : [styles.centeredLabel, { left: `${100 * fraction}%` }]}>
        {text}
      </Text>
    )
  }

  return (
    <View aria-hidden style={[styles.axis, { height: typography.caption.lineHeight * fontScale }]}>
      {labels.map(({ fraction, text }) => renderLabel(fraction, text))}
      {hasNow && renderLabel(nowFraction, t('now'), true)}
    </View>
  )
}

/** Returns both ends of `window`, and the whole hours nearest to its thirds. */
function listLabelTimes(window: PeriodResponse): number[] {
  const start = Date.parse(window.startsAt)
  const duration = getDuration(window)
  const innerTimes = (duration < MIN_DURATION_FOR_INNER_LABELS ? [] : [1 / 3, 2 / 3]).map(
    (fraction) => Math.round((start + fraction * duration) / HOUR_MS) * HOUR_MS,
  )
  return [start, ...innerTimes, start + duration]
}

const styles = StyleSheet.create({
  axis: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  firstLabel: { position: 'absolute', left: 0, bottom: 0 },
  lastLabel: { position: 'absolute', right: 0, bottom: 0 },
  centeredLabel: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
})
