import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BranchDetail, PeriodResponse, SpaceTimeline } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Button, Icon, Tag, Text, Touchable } from '../../components'
import { formatPrice, joinDetails, type CalendarDate } from '../../formatting'
import { spacing, useStyles, type Theme } from '../../theme'
import { SegmentList } from './SegmentList'
import { getBookingStatus, getSpaceStatus } from './spaceStatus'
import { TimelineBar } from './TimelineBar'

type Props = {
  branch: BranchDetail
  date: CalendarDate
  space: SpaceTimeline
  window: PeriodResponse
  closureReason?: string
  now: number
}

export function SpaceRow({ branch, date, space, window, closureReason, now }: Props) {
  const { t } = useTranslation('branch')
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const canRent = useMe().features.includes('rentals')
  const [isExpanded, setIsExpanded] = useState(false)
  const { id, name, hourlyCents } = space
  const getStatus = branch.weeklyHours.length > 0 ? getSpaceStatus : getBookingStatus
  const { tag, summary } = getStatus(space, now, branch.timezone)
  const details = joinDetails(closureReason, summary)
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <View style={styles.line}>
          <View style={styles.name}>
            <Text variant="heading" style={styles.shrinkingText}>
              {name}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          </View>
          {tag && <Tag {...tag} />}
        </View>
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
        <TimelineBar space={space} window={window} now={now} />
      </Touchable>
      {isExpanded && <SegmentList space={space} timeZone={branch.timezone} />}
      {canRent && hourlyCents !== null && (
        <View style={[styles.line, styles.rental]}>
          <Text variant="caption" color="textSecondary">
            {hourlyCents > 0
              ? t('space.hourlyPrice', { price: formatPrice(hourlyCents, branch.currency) })
              : t('space.noCharge')}
          </Text>
          <Button
            variant="link"
            label={t('space.reserve')}
            aria-label={`${t('space.reserve')}: ${name}`}
            onPress={() => navigation.navigate('Space', { spaceId: id, date })}
          />
        </View>
      )}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { borderBottomWidth: 1, borderBottomColor: colors.separator },
    toggle: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
    shrinkingText: { flexShrink: 1 },
    rental: { marginTop: -spacing.md, paddingHorizontal: spacing.gutter },
  })
}
