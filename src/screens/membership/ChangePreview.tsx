import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { MembershipAction, MembershipManagement, MembershipPreview } from '../../api/generated'
import { ListRow, SectionHeader, Text } from '../../components'
import { formatCalendarDate, formatCurrency, formatList, joinDetails } from '../../formatting'
import { spacing } from '../../theme'

type Props = {
  action: MembershipAction
  preview: MembershipPreview
  management: MembershipManagement
}

export function ChangePreview({ action, preview, management: { currency, unpaidDues } }: Props) {
  const { t } = useTranslation('membership')
  const { summary, nextCharge, bookings } = preview
  return (
    <>
      <Text variant="heading" style={styles.summary}>
        {summary}
      </Text>
      {nextCharge ? (
        <ListRow
          icon="calendar-sync-outline"
          title={t('charge', {
            amount: formatCurrency(nextCharge.amountCents, currency),
            date: formatCalendarDate(nextCharge.dueDate),
          })}
          subtitle={t('preview.period', {
            first: formatCalendarDate(nextCharge.periodStartsOn, 'short'),
            last: formatCalendarDate(nextCharge.periodEndsOn),
          })}
        />
      ) : (
        <ListRow icon="calendar-remove-outline" title={t('preview.noCharge')} />
      )}
      {unpaidDues && (
        <ListRow
          icon="receipt-text-outline"
          title={t('preview.unpaid', { amount: formatCurrency(unpaidDues.amountCents, currency) })}
        />
      )}
      {bookings.length === 0 && action !== 'renew' && (
        <ListRow icon="calendar-check-outline" title={t('preview.noBookings')} />
      )}
      {bookings.length > 0 && <SectionHeader title={t('preview.bookings')} />}
      {bookings.map(({ registrationId, title, startDate, firstNames, willBeCancelled }) => (
        <ListRow
          key={registrationId}
          title={title}
          subtitle={joinDetails(
            formatCalendarDate(startDate, 'weekdayShort'),
            formatList(firstNames),
          )}
          tags={[
            willBeCancelled
              ? { label: t('preview.cancelled'), tone: 'warning' }
              : { label: t('preview.stays'), tone: 'success' },
          ]}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { padding: spacing.gutter, paddingBottom: spacing.sm },
})
