import { useTranslation } from 'react-i18next'

import { useRequestDeletionMutation } from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'

type Props = { onClose: () => void }

export function RequestDeletionSheet({ onClose }: Props) {
  const { t } = useTranslation('settings')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [requestDeletion, { error, isLoading }] = useRequestDeletionMutation()

  async function sendRequest() {
    const result = await requestDeletion()
    if (!result.error) {
      onClose()
      showSnackbar(t('deletion.sent'))
    }
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      loading={isLoading}
      error={error}
      disabledReason={offlineReason}
      onConfirm={sendRequest}
      onClose={onClose}
    />
  )
}
