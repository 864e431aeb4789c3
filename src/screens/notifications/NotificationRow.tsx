import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { NotificationResponse, NotificationType } from '../../api/generated'
import { Icon, ListRow, Text, type IconName } from '../../components'
import { formatTime } from '../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../theme'

type Props = { notification: NotificationResponse; timeZone: string; onPress: () => void }

// Partial, because a newer server can send a type that this release does not know.
const ICONS: Partial<Record<NotificationType, IconName>> = {
  booking_confirmed: 'calendar-check-outline',
  waitlist_promoted: 'calendar-check-outline',
  schedule_changed: 'calendar-edit-outline',
  waitlist_joined: 'account-clock-outline',
  rental_requested: 'calendar-clock-outline',
  rental_approved: 'basketball',
  rental_declined: 'calendar-remove-outline',
  registration_confirmed: 'ticket-confirmation-outline',
  registration_cancelled: 'calendar-remove-outline',
  cancelled_by_branch: 'calendar-remove-outline',
  branch_closed: 'calendar-remove-outline',
  hold_expired: 'timer-sand-complete',
  waitlist_offered: 'timer-sand',
  waitlist_offer_expired: 'timer-sand-complete',
  child_picked_up: 'car-outline',
  child_absent: 'account-alert-outline',
  pickup_flagged: 'alert-octagon-outline',
  attendance_corrected: 'account-edit-outline',
  mark_replaced: 'clipboard-alert-outline',
  announcement: 'message-text-outline',
  invoice_issued: 'receipt-text-outline',
  payment_succeeded: 'credit-card-check-outline',
  autopay_scheduled: 'calendar-sync-outline',
  card_expiring: 'credit-card-clock-outline',
  payment_reminder: 'receipt-text-outline',
  payment_failed: 'credit-card-remove-outline',
  payment_refunded: 'credit-card-refund-outline',
  task_assigned: 'clipboard-check-outline',
  dose_logged: 'pill',
  incident_reported: 'alert-outline',
  incident_summary_sent: 'alert-outline',
  signature_required: 'file-sign',
  invoice_adjusted: 'receipt-text-check-outline',
  membership_changed: 'card-account-details-outline',
  dues_invoiced: 'receipt-text-outline',
  dues_announced: 'card-account-details-outline',
  account_changed: 'account-cog-outline',
  calendar_link_ended: 'calendar-sync-outline',
  weekly_booking_ending: 'calendar-end',
  weekly_booking_missed: 'calendar-alert',
  weekly_booking_paused: 'pause-circle-outline',
  assignment_changed: 'calendar-account-outline',
}

export function NotificationRow({ notification, timeZone, onPress }: Props) {
  const { t } = useTranslation('notifications')
  const styles = useStyles(createStyles)
  const { body, createdAt, readAt, title, type } = notification
  const isUnread = readAt === null
  const time = formatTime(createdAt, timeZone)
  return (
    <ListRow
      aria-label={t(isUnread ? 'unreadLabel' : 'readLabel', { body, time, title })}
      title={title}
      titleVariant={isUnread ? 'bodyMedium' : 'body'}
      leading={
        <View style={[styles.icon, isUnread && styles.unreadIcon]}>
          <Icon
            name={ICONS[type] ?? 'bell-outline'}
            size={22}
            color={isUnread ? 'background' : 'textSecondary'}
          />
        </View>
      }
      trailing={<View style={[styles.indicator, isUnread && styles.unreadIndicator]} />}
      onPress={onPress}
      style={styles.row}>
      <Text variant="bodySmall" color={isUnread ? 'text' : 'textSecondary'}>
        {body}
      </Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </ListRow>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { alignItems: 'flex-start' },
    icon: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    unreadIcon: { backgroundColor: colors.primary },
    indicator: { width: 10, height: 10, marginTop: spacing.sm, borderRadius: radii.pill },
    unreadIndicator: { backgroundColor: colors.accent },
  })
}
