import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { WeeklyBookingResponse } from '../../api/generated'
import { Avatar, Button, Row, Text } from '../../components'
import { formatDate, formatIsoWeekdayName, joinDetails } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'
import { PauseNotice } from './PauseNotice'
import { StopSheet } from './StopSheet'
import { WeeklyDateRow } from './WeeklyDateRow'

type Props = { weeklyBooking: WeeklyBookingResponse }

const COLLAPSED_DATE_COUNT = 3

export function WeeklyBookingSection({ weeklyBooking }: Props) {
  const { t } = useTranslation('classes')
  const isOnline = useIsOnline()
  const [isExpanded, setIsExpanded] = useState(false)
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false)
  const { title, person, branch, dates, weekday, isPaused } = weeklyBooking
  const { timezone } = branch
  const lastStart = dates[dates.length - 1].startsAt
  const listedDates = isPaused ? dates.filter(({ status }) => status !== 'pending') : dates
  const visibleDates = isExpanded ? listedDates : listedDates.slice(0, COLLAPSED_DATE_COUNT)

  return (
    <>
      <View style={styles.header}>
        <Avatar name={person.firstName} colorIndex={person.colorIndex} />
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="bodySmallMedium">
            {t('weekly.tag', { names: person.firstName, weekday: formatIsoWeekdayName(weekday) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              branch.name,
              t('weekly.lastDate', { date: formatDate(lastStart, timezone) }),
            )}
          </Text>
        </View>
      </View>
      {isPaused && <PauseNotice weeklyBooking={weeklyBooking} />}
      {visibleDates.map((date) => (
        <WeeklyDateRow key={date.classId} weeklyBooking={weeklyBooking} date={date} />
      ))}
      <Row style={styles.actions}>
        <Button
          variant="link"
          label={t('weekly.stop')}
          aria-label={`${t('weekly.stop')}: ${title}, ${person.firstName}`}
          disabled={!isOnline}
          onPress={() => setIsStopSheetOpen(true)}
        />
        {visibleDates.length < listedDates.length && (
          <Button
            variant="link"
            label={t('weekly.showDates', { dateCount: listedDates.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {isStopSheetOpen && (
        <StopSheet weeklyBooking={weeklyBooking} onClose={() => setIsStopSheetOpen(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  heading: { flex: 1 },
  actions: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0, paddingVertical: 2 },
})
