import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type {
  MedicationResponse,
  RosterPerson,
  SafetySheetResponse,
  SessionResponse,
} from '../../../api/generated'
import { Avatar, Notice, Text, useNow } from '../../../components'
import {
  formatFullName,
  formatRelativeDay,
  formatTimeAgo,
  getCalendarDate,
  joinDetails,
} from '../../../formatting'
import { spacing } from '../../../theme'
import { DoseLog } from '../doses/DoseLog'
import { LogDoseSheet } from '../doses/LogDoseSheet'
import { useDoses } from '../doses/useDoses'
import { CaregiverSections } from './CaregiverSections'
import { FormsSection } from './FormsSection'
import { HealthDetails } from './HealthDetails'
import { PickupRestrictionBanner } from './PickupRestrictionBanner'

type Props = {
  session: SessionResponse
  person: RosterPerson
  sheet: SafetySheetResponse
  fetchedAt: number
}

export function SheetContent({ session, person, sheet, fetchedAt }: Props) {
  const { startsAt, timezone } = session
  const { t } = useTranslation(['safety', 'common'])
  const now = Math.max(useNow(10_000), fetchedAt)
  const doses = useDoses(sheet)
  const [medicationToLog, setMedicationToLog] = useState<MedicationResponse>()
  const name = formatFullName(person)
  const canLogDose = getCalendarDate(startsAt, timezone) <= getCalendarDate(now, timezone)
  const logOtherAction = {
    label: t('doses.logOther'),
    onPress: () => setMedicationToLog({ name: '', dose: '' }),
  }
  return (
    <>
      <View style={styles.heading}>
        <Avatar name={name} photoUri={sheet.photoUri} size={56} />
        <View style={styles.name}>
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('common:ages.exact', { count: sheet.age }),
              session.title,
              formatRelativeDay(startsAt, timezone),
            )}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('sheet.updated', { age: formatTimeAgo(fetchedAt, now) })}
          </Text>
        </View>
      </View>
      <View style={styles.alerts}>
        {sheet.pickupRestrictions.map((restriction) => (
          <PickupRestrictionBanner key={restriction.id} restriction={restriction} />
        ))}
        <HealthDetails
          sheet={sheet}
          doses={doses}
          timeZone={timezone}
          onLogDose={canLogDose ? setMedicationToLog : undefined}
        />
        {sheet.isPhoneMissing && (
          <Notice tone="warning" icon="phone-alert-outline" message={t('sheet.phoneMissing')} />
        )}
      </View>
      <CaregiverSections sheet={sheet} />
      <FormsSection sheet={sheet} personName={name} />
      <DoseLog
        session={session}
        personName={name}
        doses={doses}
        action={canLogDose ? logOtherAction : undefined}
      />
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        {t('sheet.retention')}
      </Text>
      {medicationToLog && (
        <LogDoseSheet
          session={session}
          person={person}
          medication={medicationToLog}
          doses={doses}
          onClose={() => setMedicationToLog(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  name: { flex: 1 },
  alerts: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footnote: { padding: spacing.gutter },
})
