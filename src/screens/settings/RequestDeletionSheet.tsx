import { useTranslation } from 'react-i18next'

import type { PersonSummary } from '../../api/generated'
import { ConfirmSheet, useOfflineReason, useSnackbar } from '../../components'
import { formatFullName, formatList } from '../../formatting'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { persons: readonly PersonSummary[]; onClose: () => void }

export function RequestDeletionSheet({ persons, onClose }: Props) {
  const { t } = useTranslation(['settings', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('requestDeletion', {
    onSuccess() {
      onClose()
      showSnackbar(t('deletion.sent'))
    },
  })

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.confirmTitle', { count: persons.length })}
      message={t('deletion.confirmMessage', { names: formatList(persons.map(formatFullName)) })}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      write={write}
      disabledReason={offlineReason}
      onConfirm={() => write.send({}, t('requests:subjects.deletionRequest'))}
      onClose={onClose}
    />
  )
}
