import { useTranslation } from 'react-i18next'

import {
  useWithdrawParticipantMutation,
  type RegistrationParticipant,
  type RegistrationResponse,
} from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { RefundNotice } from './RefundNotice'

type Props = {
  registration: RegistrationResponse
  participant: RegistrationParticipant
  onClose: () => void
}

export function WithdrawalSheet({ registration, participant, onClose }: Props) {
  const { t } = useTranslation('registrations')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [withdrawParticipant, { error, isLoading }] = useWithdrawParticipantMutation()
  const name = participant.firstName

  async function confirmWithdrawal() {
    const result = await withdrawParticipant({ id: registration.id, personId: participant.id })
    if (result.error) return
    onClose()
    showSnackbar(t('withdraw.success', { name }))
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('withdraw.title', { name })}
      subtitle={registration.title}
      message={t('withdraw.message', { name })}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('cancel.dismiss')}
      loading={isLoading}
      error={error}
      disabledReason={offlineReason}
      onConfirm={confirmWithdrawal}
      onClose={onClose}>
      <RefundNotice
        amountCents={participant.withdrawalRefundCents}
        currency={registration.branch.currency}
      />
    </ConfirmSheet>
  )
}
