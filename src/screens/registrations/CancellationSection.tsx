import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RegistrationResponse } from '../../api/generated'
import {
  Button,
  ConfirmSheet,
  Text,
  useExternalApps,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { formatDeadline, formatList } from '../../formatting'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { RefundNotice } from './RefundNotice'

type Props = { registration: RegistrationResponse }

export function CancellationSection({ registration }: Props) {
  const { t } = useTranslation(['registrations', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { callPhone } = useExternalApps()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { id, status, title, branch, canCancel, cancelDeadline, cancelDisabledReason } =
    registration
  const variant = getCancellationVariant(registration)
  const hasDeadline = status === 'confirmed' || status === 'approved'
  const names = formatList(registration.participants.map(({ firstName }) => firstName))
  // The registration is already cancelled, and so has another variant, when the result arrives.
  const [confirmedVariant, setConfirmedVariant] = useState<typeof variant>(variant)
  const write = useIdempotentWrite('cancelRegistration', {
    scope: id,
    isOpen: isSheetOpen,
    onSuccess() {
      setIsSheetOpen(false)
      showSnackbar(t(`cancel.${confirmedVariant}.success`))
    },
  })

  function closeSheet() {
    setIsSheetOpen(false)
    write.clearError()
  }

  function confirmCancellation() {
    setConfirmedVariant(variant)
    write.send({ id }, t('requests:subjects.cancellation', { title, names }))
  }

  if (!canCancel && !cancelDisabledReason) return null
  return (
    <View style={styles.section}>
      <Button
        variant="outline"
        label={t(`cancel.${variant}.action`)}
        disabledReason={cancelDisabledReason ?? offlineReason}
        onPress={() => setIsSheetOpen(true)}
      />
      {canCancel && hasDeadline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('cancel.deadline', { deadline: formatDeadline(cancelDeadline, branch.timezone) })}
        </Text>
      )}
      {!canCancel && hasDeadline && (
        <Button
          variant="link"
          icon="phone-outline"
          label={t('cancel.callBranch', { branch: branch.name })}
          onPress={() => callPhone(branch.phone)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t(`cancel.${variant}.title`)}
        subtitle={title}
        message={t(`cancel.${variant}.message`, { names })}
        confirmLabel={t(`cancel.${variant}.confirm`)}
        cancelLabel={t('cancel.dismiss')}
        write={write}
        disabledReason={offlineReason}
        onConfirm={confirmCancellation}
        onClose={closeSheet}>
        <RefundNotice
          creditCents={registration.cancelCreditCents}
          refundCents={registration.cancelRefundCents}
          lostDiscountCents={registration.cancelLostDiscountCents}
          currency={branch.currency}
        />
      </ConfirmSheet>
    </View>
  )
}

/** Selects the cancellation text. The request is the same for every `status`. */
function getCancellationVariant(registration: RegistrationResponse) {
  const { kind, status, waitlistOfferExpiresAt, offeredSpotCount } = registration
  if (status === 'draft' || status === 'pending_payment') return 'draft'
  if (status === 'waitlisted')
    return waitlistOfferExpiresAt && !offeredSpotCount ? 'offer' : 'waitlist'
  return status === 'requested' ? 'request' : kind
}

const styles = StyleSheet.create({
  section: { marginTop: 'auto', gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xl },
})
