import { useTranslation } from 'react-i18next'

import type { RegistrationParticipant, RegistrationResponse } from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { RefundNotice } from './RefundNotice'

type Props = {
  registration: RegistrationResponse
  participant: RegistrationParticipant
  onClose: () => void
}

export function WithdrawalSheet({ registration, participant, onClose }: Props) {
  const { t } = useTranslation(['registrations', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const name = participant.firstName
  const write = useIdempotentWrite('withdrawParticipant', {
    scope: `${registration.id}/${participant.id}`,
    onSuccess() {
      onClose()
      showSnackbar(t('withdraw.success', { name }))
    },
  })

  function confirmWithdrawal() {
    write.send(
      { id: registration.id, personId: participant.id },
      t('requests:subjects.cancellation', { title: registration.title, names: name }),
    )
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
      write={write}
      disabledReason={offlineReason}
      onConfirm={confirmWithdrawal}
      onClose={onClose}>
      <RefundNotice
        creditCents={participant.withdrawalCreditCents}
        refundCents={participant.withdrawalRefundCents}
        lostDiscountCents={participant.withdrawalLostDiscountCents}
        currency={registration.branch.currency}
      />
    </ConfirmSheet>
  )
}
