import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

import type { PeriodResponse } from '../../api/generated'
import { containsTime } from '../../branches/openingStatus'
import { Text } from '../../components'
import { COMPACT_FONT_SCALE_LIMIT, spacing, typography } from '../../theme'
import { formatShortTime, getDuration, getFraction, HOUR_MS } from './timeline'

/** A label that is closer to "Now" than this fraction of the axis is hidden. */
const MIN_LABEL_DISTANCE = 0.22
const MIN_DURATION_FOR_INNER_LABELS = 6 * HOUR_MS

type Props = { window: PeriodResponse; now: number; timeZone: string }

export function TimeAxis({ window, now, timeZone }: Props) {
  const { t } = useTranslation('branch')
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT)
  const hasNow = containsTime(window, now)
  const nowFraction = getFraction(window, now)
  const labels = listLabelTimes(window)
    .map((time) => ({ fraction: getFraction(window, time), text: formatShortTime(time, timeZone) }))
    .filter(({ fraction }) => !hasNow || Math.abs(fraction - nowFraction) > MIN_LABEL_DISTANCE)

  function renderLabel(fraction: number, text: string, isNow = false) {
    return (
      <View key={fraction} style={[StyleSheet.absoluteFill, styles.label]}>
        <View style={{ flex: fraction }} />
        <Text
          variant={isNow ? 'tag' : 'caption'}
          color={isNow ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {text}
        </Text>
        <View style={{ flex: 1 - fraction }} />
      </View>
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
  label: { flexDirection: 'row', alignItems: 'center' },
})
