import { useTranslation } from 'react-i18next'

import { useRequestDeletionMutation, type PersonSummary } from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { formatFullName, formatList } from '../../formatting'

type Props = { persons: readonly PersonSummary[]; onClose: () => void }

export function RequestDeletionSheet({ persons, onClose }: Props) {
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
      title={t('deletion.confirmTitle', { count: persons.length })}
      message={t('deletion.confirmMessage', { names: formatList(persons.map(formatFullName)) })}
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
