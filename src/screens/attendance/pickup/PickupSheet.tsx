import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PickupAdultResponse, RosterPerson, SessionResponse } from '../../../api/generated'
import {
  BottomSheet,
  Button,
  Checkbox,
  ErrorNotice,
  ListRow,
  Notice,
  RadioRow,
  SectionHeader,
  toggleValue,
  useNow,
  useSnackbar,
} from '../../../components'
import { formatList, formatTimeAgo, joinDetails } from '../../../formatting'
import { selectSafetySheet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'
import { spacing } from '../../../theme'
import { describeSession } from '../describeSession'
import { usePersonsByPresence } from '../roster/usePersonsByPresence'
import { PickupRestrictionBanner } from '../safety/PickupRestrictionBanner'
import { StopSheet } from './StopSheet'
import { findListedAdult } from './usePickupLists'
import { usePickupRelease } from './usePickupRelease'

const CLOCK_INTERVAL_MS = 30_000

type Props = { session: SessionResponse; person: RosterPerson; onClose: () => void }

/** Releases `person`, together with the present siblings whose pickup lists include `adult`. */
export function PickupSheet({ session, person, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const showSnackbar = useSnackbar()
  const now = useNow(CLOCK_INTERVAL_MS)
  const [adult, setAdult] = useState<PickupAdultResponse>()
  const [excludedSiblingIds, setExcludedSiblingIds] = useState<string[]>([])
  const [isAdultUnlisted, setIsAdultUnlisted] = useState(false)
  const siblings = usePersonsByPresence(session.id, 'here').filter(
    ({ id, householdId, isMinor }) =>
      isMinor && id !== person.id && householdId === person.householdId,
  )
  const personIds = [person, ...siblings].map(({ id }) => id)
  const sheet = useAppSelector((state) => selectSafetySheet(state, session.id, person.id))
  const { lists, updatedAt, check, canCheck, releasePersons, resetCheck } = usePickupRelease({
    session,
    personIds,
    onReleased(persons, { name }) {
      onClose()
      showSnackbar(t('pickup.released', { adult: name, names: formatFirstNames(persons) }))
    },
  })
  const isChecking = check.status === 'pending'
  const adults = lists.find(({ personId }) => personId === person.id)?.adults ?? []
  const isAuthorized = ({ id }: RosterPerson) =>
    !adult || findListedAdult(lists, id, adult) !== undefined
  const selectedPersons = [
    person,
    ...siblings.filter(
      (sibling) => isAuthorized(sibling) && !excludedSiblingIds.includes(sibling.id),
    ),
  ]

  function closeStopSheet() {
    setAdult(undefined)
    setIsAdultUnlisted(false)
    resetCheck()
  }

  return (
    <BottomSheet
      visible
      title={t('pickup.question', { name: person.firstName })}
      subtitle={joinDetails(
        describeSession(session),
        updatedAt !== undefined && t('pickup.listAge', { age: formatTimeAgo(updatedAt, now) }),
      )}
      // Closing while `isChecking` would hide the StopSheet of a denied pickup.
      onClose={() => isChecking || onClose()}
      footer={
        <>
          {check.status === 'failed' && <ErrorNotice error={check.error} />}
          <Button
            label={
              check.status === 'unreachable'
                ? t('pickup.confirmUnchecked')
                : t('pickup.confirm', { count: selectedPersons.length })
            }
            caption={t('pickup.summary', { names: formatFirstNames(selectedPersons) })}
            loading={isChecking}
            disabledReason={adult ? null : t('pickup.chooseAdult')}
            onPress={() => adult && releasePersons(selectedPersons, adult)}
          />
        </>
      }>
      <View style={styles.warnings}>
        {sheet?.pickupRestrictions.map((restriction) => (
          <PickupRestrictionBanner key={restriction.id} restriction={restriction} />
        ))}
        {!canCheck && (
          <Notice tone="warning" icon="cloud-off-outline" message={t('pickup.unchecked')} />
        )}
      </View>
      {adults.map((item) => (
        <RadioRow
          key={item.id}
          label={item.name}
          description={item.relationship ?? t('pickup.householdAdult')}
          selected={item.id === adult?.id}
          disabled={isChecking}
          onPress={() => setAdult(item)}
        />
      ))}
      <ListRow
        chevron
        title={t('pickup.someoneElse')}
        disabled={isChecking}
        onPress={() => setIsAdultUnlisted(true)}
      />
      {siblings.length > 0 && <SectionHeader title={t('pickup.siblings')} />}
      {siblings.map((sibling) => (
        <Checkbox
          key={sibling.id}
          label={sibling.firstName}
          description={
            isAuthorized(sibling)
              ? undefined
              : t('stop.notAllowed', { adult: adult?.name, name: sibling.firstName })
          }
          checked={selectedPersons.includes(sibling)}
          disabled={isChecking || !isAuthorized(sibling)}
          onChange={() => setExcludedSiblingIds(toggleValue(excludedSiblingIds, sibling.id))}
        />
      ))}
      {(check.status === 'denied' || isAdultUnlisted) && (
        <StopSheet
          session={session}
          deniedPickup={check.status === 'denied' ? check : { person, adultName: '' }}
          onRecorded={onClose}
          onClose={closeStopSheet}
        />
      )}
    </BottomSheet>
  )
}

function formatFirstNames(persons: RosterPerson[]): string {
  return formatList(persons.map(({ firstName }) => firstName))
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
