import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  useListEligibilityQuery,
  type ClassSession,
  type PersonEligibility,
} from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  BottomSheet,
  Button,
  FormLock,
  ListSkeleton,
  MemberPicker,
  QueryView,
  WriteNotice,
  useOfflineReason,
} from '../../components'
import { formatWeekdayName } from '../../formatting'
import { createMemberOption } from '../memberOptions'
import { describeClassDate } from './describeClassDate'
import { useStartWeeklyBookings } from './useStartWeeklyBookings'
import { WeeklyRules } from './WeeklyRules'

type Props = { classSession: ClassSession; onClose: () => void }

/** These reasons apply to one date, so they do not prevent a weekly booking. */
const SINGLE_DATE_REASON_CODES = ['already_registered', 'already_waitlisted', 'schedule_conflict']

/** Starts a weekly booking from a date that may be full, not open yet or already booked. */
export function WeeklyBookingSheet({ classSession, onClose }: Props) {
  const { t } = useTranslation('classes')
  const me = useMe()
  const offlineReason = useOfflineReason()
  const { id, startsAt, branch, bookings, weeklyBookings } = classSession
  const eligibilityQuery = useListEligibilityQuery({ id })
  const [startWeeklyBookings, write] = useStartWeeklyBookings(classSession, onClose)
  const [checkedIds, setCheckedIds] = useState(
    bookings.length > 0 ? bookings.map(({ person }) => person.id) : [me.personId],
  )

  function getDisabledReason(person: PersonEligibility): string | null {
    if (weeklyBookings.some((item) => item.person.id === person.id)) return t('weekly.exists')
    return SINGLE_DATE_REASON_CODES.includes(person.reasonCode ?? '') ? null : person.reason
  }

  const selectedIds = checkedIds.filter((checkedId) =>
    eligibilityQuery.currentData?.some(
      (person) => person.id === checkedId && getDisabledReason(person) === null,
    ),
  )

  return (
    <BottomSheet
      visible
      title={t('weekly.sheetTitle')}
      subtitle={describeClassDate(classSession)}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('weekly.book', { weekday: formatWeekdayName(startsAt, branch.timezone) })}
            loading={write.isLocked}
            disabledReason={
              offlineReason ??
              (selectedIds.length === 0 && !write.isLocked ? t('choosePerson') : undefined)
            }
            onPress={() => startWeeklyBookings(selectedIds)}
          />
        </>
      }>
      <QueryView
        query={eligibilityQuery}
        skeleton={<ListSkeleton leading="avatar" rowCount={me.householdMembers.length} />}>
        {(people) => (
          <FormLock isLocked={write.isLocked}>
            <MemberPicker
              members={people.map((person) => ({
                ...createMemberOption(person, me.personId),
                disabledReason: getDisabledReason(person),
              }))}
              selectedIds={selectedIds}
              onChange={setCheckedIds}
            />
          </FormLock>
        )}
      </QueryView>
      <WeeklyRules />
    </BottomSheet>
  )
}
