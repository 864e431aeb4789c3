import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useListEligibilityQuery, type ClassSession } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ArrearsNotice } from '../../checkout/dues/ArrearsNotice'
import {
  BottomSheet,
  Button,
  FormLock,
  ListSkeleton,
  MemberPicker,
  Notice,
  QueryView,
  SwitchRow,
  WriteNotice,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { formatList, formatWeekdayName } from '../../formatting'
import { spacing } from '../../theme'
import { createMemberOption } from '../memberOptions'
import { WaitlistWarnings } from '../WaitlistWarnings'
import { combineWrites } from '../../writes/combineWrites'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { describeBookingResult } from './describeBookingResult'
import { describeClassDate } from './describeClassDate'
import { useStartWeeklyBookings } from './useStartWeeklyBookings'
import { WeeklyRules } from './WeeklyRules'

type Props = {
  classSession: Pick<
    ClassSession,
    'id' | 'title' | 'startsAt' | 'branch' | 'spotsLeft' | 'isPastCancelDeadline' | 'canBookWeekly'
  >
  /** Selected at first, in place of the signed-in member. */
  initialPersonIds?: string[]
  onClose: () => void
}

export function BookingSheet({ classSession, initialPersonIds, onClose }: Props) {
  const { t } = useTranslation(['classes', 'requests'])
  const me = useMe()
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const eligibilityQuery = useListEligibilityQuery({ id: classSession.id })
  const bookingWrite = useIdempotentWrite('createRegistrations', {
    scope: classSession.id,
    onSuccess(registrations) {
      onClose()
      showSnackbar(describeBookingResult(registrations, classSession.title))
    },
  })
  const [startWeeklyBookings, weeklyWrite] = useStartWeeklyBookings(classSession, onClose)
  const write = combineWrites(bookingWrite, weeklyWrite)
  const [checkedIds, setCheckedIds] = useState(initialPersonIds)
  const [isWeekly, setIsWeekly] = useState(false)

  const eligiblePeople = eligibilityQuery.currentData?.filter((person) => person.isEligible) ?? []
  const defaultId = eligiblePeople.length === 1 ? eligiblePeople[0].id : me.personId
  // In the order of selection, which is the order in which the server assigns the spots.
  const selectedPeople = (checkedIds ?? [defaultId]).flatMap((checkedId) =>
    eligiblePeople.filter(({ id }) => id === checkedId),
  )
  const { spotsLeft } = classSession
  const needsWaitlist = selectedPeople.length > spotsLeft
  const canRepeat = classSession.canBookWeekly && !needsWaitlist && spotsLeft > 0

  function submitBooking() {
    write.clearError()
    if (canRepeat && isWeekly) return startWeeklyBookings(selectedPeople.map(({ id }) => id))
    const registrationCreate = {
      refId: classSession.id,
      participants: selectedPeople.map(({ id }) => ({ personId: id })),
      joinWaitlist: needsWaitlist,
    }
    bookingWrite.send(
      { registrationCreate },
      t('requests:subjects.booking', { title: classSession.title }),
    )
  }

  function getSubmitLabel(): string {
    if (write.isChecking) return t('requests:checking.label')
    if (selectedPeople.length === 0) return spotsLeft === 0 ? t('joinWaitlist') : t('book')
    if (needsWaitlist && spotsLeft > 0) return t('booking.bookAndWaitlist')
    const action = needsWaitlist ? 'waitlist' : 'book'
    return selectedPeople.length === 1
      ? t(`booking.${action}Person`, { name: selectedPeople[0].firstName })
      : t(`booking.${action}People`, { count: selectedPeople.length })
  }

  function getWaitlistNotice(): string {
    if (spotsLeft === 0) {
      return t(
        classSession.isPastCancelDeadline ? 'booking.lateWaitlistNotice' : 'booking.waitlistNotice',
      )
    }
    const names = selectedPeople.map(({ firstName }) => firstName)
    return t('booking.partialNotice', {
      count: spotsLeft,
      bookedNames: formatList(names.slice(0, spotsLeft)),
      waitlistedNames: formatList(names.slice(spotsLeft)),
    })
  }

  const isSelectionEmpty = selectedPeople.length === 0 && !write.isLocked
  const hasNobodyEligible = eligibilityQuery.isSuccess && eligiblePeople.length === 0
  const emptySelectionReason = hasNobodyEligible ? t('booking.nobodyEligible') : t('choosePerson')

  return (
    <BottomSheet
      visible
      title={t('booking.title')}
      subtitle={describeClassDate(classSession)}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          {needsWaitlist && !write.error && !write.isChecking && (
            <Notice message={getWaitlistNotice()} />
          )}
          {classSession.isPastCancelDeadline && spotsLeft > 0 && (
            <Notice tone="warning" message={t('booking.finalNotice')} />
          )}
          <Button
            label={getSubmitLabel()}
            loading={write.isLocked}
            disabled={isSelectionEmpty}
            disabledReason={
              offlineReason ??
              (isSelectionEmpty && eligibilityQuery.currentData ? emptySelectionReason : undefined)
            }
            onPress={submitBooking}
          />
        </>
      }>
      <ArrearsNotice reasons={eligibilityQuery.currentData} />
      <WaitlistWarnings items={selectedPeople} style={styles.warning} />
      <QueryView
        query={eligibilityQuery}
        skeleton={<ListSkeleton leading="avatar" rowCount={me.householdMembers.length} />}>
        {(people) => (
          <FormLock isLocked={write.isLocked}>
            <MemberPicker
              members={people.map((person) => createMemberOption(person, me.personId))}
              selectedIds={selectedPeople.map(({ id }) => id)}
              onChange={setCheckedIds}
            />
            {canRepeat && (
              <SwitchRow
                icon="repeat"
                label={t('weekly.book', {
                  weekday: formatWeekdayName(classSession.startsAt, classSession.branch.timezone),
                })}
                description={t('weekly.summary')}
                value={isWeekly}
                disabled={write.isLocked}
                onChange={setIsWeekly}
              />
            )}
            {canRepeat && isWeekly && <WeeklyRules />}
          </FormLock>
        )}
      </QueryView>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.md },
})
