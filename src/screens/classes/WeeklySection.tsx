import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ClassSession } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ListRow, SectionHeader } from '../../components'
import { formatIsoWeekdayName, formatWeekdayName } from '../../formatting'

type Props = { classSession: ClassSession; onStart: () => void }

export function WeeklySection({ classSession, onStart }: Props) {
  const { t } = useTranslation('classes')
  const navigation = useNavigation()
  const { householdMembers } = useMe()
  const { availability, branch, canBookWeekly, startsAt, weeklyBookings } = classSession
  const weekday = formatWeekdayName(startsAt, branch.timezone)
  const canStart =
    canBookWeekly &&
    ['open', 'full', 'registration_not_open'].includes(availability) &&
    weeklyBookings.length < householdMembers.length

  if (!canStart && weeklyBookings.length === 0) return null
  return (
    <>
      <SectionHeader title={t('weekly.section')} />
      {weeklyBookings.map(({ id, person, weekday: isoWeekday, isPaused }) => (
        <ListRow
          key={id}
          icon={isPaused ? 'pause-circle-outline' : 'repeat'}
          title={t('weekly.tag', {
            names: person.firstName,
            weekday: formatIsoWeekdayName(isoWeekday),
          })}
          subtitle={t(isPaused ? 'weekly.pausedTitle' : 'weekly.manage')}
          chevron
          onPress={() => navigation.navigate('WeeklyBookings')}
        />
      ))}
      {canStart && (
        <ListRow
          icon={weeklyBookings.length > 0 ? 'plus' : 'repeat'}
          title={
            weeklyBookings.length > 0
              ? t('weekly.addPerson', { weekday })
              : t('weekly.book', { weekday })
          }
          subtitle={weeklyBookings.length > 0 ? undefined : t('weekly.summary')}
          chevron
          onPress={onStart}
        />
      )}
    </>
  )
}
