import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  Avatar,
  DetailSkeleton,
  EmptyState,
  QueryView,
  ScrollContent,
  Text,
} from '../../../components'
import { formatFullName, joinDetails } from '../../../formatting'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { spacing } from '../../../theme'
import { ContactSection } from './ContactSection'
import { HealthDetails } from './HealthDetails'
import { PickupFooter } from './PickupFooter'
import { useSafetySheets } from './useSafetySheets'

type Props = { roster: StoredRoster; personId: string }

export function SafetySheet({ roster, personId }: Props) {
  const { t } = useTranslation(['attendance', 'common'])
  const { session, persons } = roster
  const { access, query } = useSafetySheets(roster)
  const person = persons.find(({ id }) => id === personId)
  const sheet = query.currentData?.find((candidate) => candidate.personId === personId)

  function renderUnavailable(message: string) {
    return (
      <EmptyState icon="shield-lock-outline" title={t('safety.unavailable')} message={message} />
    )
  }

  function renderSheet() {
    if (!person || !sheet) return renderUnavailable(t('safety.notOnRoster'))
    const name = formatFullName(person)
    const hasPickups = sheet.pickupAdults.length > 0
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <View style={styles.heading}>
            <Avatar name={name} size={56} />
            <View style={styles.name}>
              <Text role="heading" variant="title">
                {name}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {joinDetails(t('common:ages.exact', { count: sheet.age }), session.title)}
              </Text>
            </View>
          </View>
          <HealthDetails sheet={sheet} />
          <ContactSection title={t('safety.contacts')} contacts={sheet.emergencyContacts} />
          {hasPickups && (
            <ContactSection title={t('pickup.adults')} contacts={sheet.pickupAdults} />
          )}
          <Text variant="caption" color="textSecondary" style={styles.footnote}>
            {t('safety.retention')}
          </Text>
        </ScrollContent>
        {hasPickups && (
          <PickupFooter session={session} person={person} adults={sheet.pickupAdults} />
        )}
      </>
    )
  }

  if (access !== 'open') return renderUnavailable(t(`safety.${access}`))
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {renderSheet}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.gutter },
  name: { flex: 1 },
  footnote: { padding: spacing.gutter },
})
