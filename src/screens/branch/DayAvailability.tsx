import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { BranchDay, BranchDetail } from '../../api/generated'
import { EmptyState, Notice } from '../../components'
import { formatPeriod, type CalendarDate } from '../../formatting'
import { spacing } from '../../theme'
import { BusynessChart } from './BusynessChart'
import { SpaceRow } from './SpaceRow'
import { TimeAxis } from './TimeAxis'

type Props = {
  branch: BranchDetail
  date: CalendarDate
  day: BranchDay
  now: number
  firstSpaceId?: string
}

export function DayAvailability({ branch, date, day, now, firstSpaceId }: Props) {
  const { t } = useTranslation('branch')
  const navigation = useNavigation()
  const { window, holidayName, closures, busyness } = day
  const branchClosures = closures.filter(({ spaceId }) => spaceId === null)
  const spaces = [
    ...day.spaces.filter(({ id }) => id === firstSpaceId),
    ...day.spaces.filter(({ id }) => id !== firstSpaceId),
  ]
  const fullClosure = branchClosures.find(
    ({ startsAt, endsAt }) =>
      window &&
      Date.parse(startsAt) <= Date.parse(window.startsAt) &&
      Date.parse(endsAt) >= Date.parse(window.endsAt),
  )

  if (!window || fullClosure) {
    const action = fullClosure && {
      label: t('day.closureDetails'),
      onPress: () => navigation.navigate('Closure', { closureId: fullClosure.id }),
    }
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('day.closed')}
        message={fullClosure?.reason || holidayName || t('day.chooseAnother')}
        action={action}
      />
    )
  }
  return (
    <>
      {branchClosures.map(({ id, startsAt, endsAt, reason }) => (
        <Notice
          key={id}
          tone="error"
          title={t('closedOn', { period: formatPeriod(startsAt, endsAt, branch.timezone) })}
          message={reason || t('day.branchClosed')}
          style={styles.notice}
        />
      ))}
      {holidayName && (
        <Notice
          tone="warning"
          title={holidayName}
          message={t('day.holiday')}
          style={styles.notice}
        />
      )}
      {spaces.length > 0 && branch.weeklyHours.length === 0 && (
        <Notice message={t('day.bookingsOnly')} style={styles.notice} />
      )}
      {spaces.length === 0 ? (
        <Notice message={t('day.noSpaces')} style={styles.notice} />
      ) : (
        <TimeAxis window={window} now={now} timeZone={branch.timezone} />
      )}
      {spaces.map((space) => (
        <SpaceRow
          key={space.id}
          branch={branch}
          date={date}
          space={space}
          window={window}
          closureReason={closures.find(({ spaceId }) => spaceId === space.id)?.reason}
          now={now}
        />
      ))}
      {busyness.length > 0 && (
        <BusynessChart branch={branch} date={date} window={window} busyness={busyness} now={now} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
})
