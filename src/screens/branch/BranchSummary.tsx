import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { BranchHours } from '../../api/generated'
import {
  formatStatusHeading,
  getOpeningStatus,
  listClosedPeriods,
} from '../../branches/openingStatus'
import { Button, Row, Text } from '../../components'
import { formatPeriod, joinDetails } from '../../formatting'
import { spacing, useIsCompactLayout } from '../../theme'
import { HoursSheet } from './HoursSheet'

type Props = { hours: BranchHours; now: number }

export function BranchSummary({ hours, now }: Props) {
  const { t } = useTranslation(['branch', 'updates'])
  const isCompact = useIsCompactLayout()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { branch } = hours
  const status = getOpeningStatus(hours, now)
  const closures = listClosedPeriods(hours, now)
  const nextClosure = closures.at(0)
  const [street] = branch.address.split(',')
  const closureText =
    nextClosure &&
    t('closedOn', {
      period: formatPeriod(nextClosure.startsAt, nextClosure.endsAt, branch.timezone),
    })
  return (
    <Row style={isCompact && styles.compactRow}>
      <View style={[styles.text, !isCompact && styles.flexibleText]}>
        <Text role="heading" variant="title">
          {status ? formatStatusHeading(status) : t('updates:contact.hours')}
        </Text>
        {branch.weeklyHours.length === 0 && (
          <Text variant="bodySmall">{branch.hours || t('updates:contact.noHours')}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(street, closureText)}
        </Text>
      </View>
      <Button variant="link" label={t('hours.all')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <HoursSheet branch={branch} closures={closures} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'column', alignItems: 'flex-start', gap: 0, paddingBottom: 0 },
  text: { gap: spacing.xxs },
  flexibleText: { flex: 1 },
})
