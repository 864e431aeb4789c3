import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, Notice, useOfflineReason, useSnackbar } from '../../components'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

export function CalendarLinkStatus() {
  const { t } = useTranslation(['schedule', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const write = useIdempotentWrite('revokeCalendarSubscription', {
    isOpen: isSheetOpen,
    onSuccess() {
      closeSheet()
      showSnackbar(t('revoke.success'))
    },
  })

  function closeSheet() {
    setIsSheetOpen(false)
    write.clearError()
  }

  function confirmRevocation() {
    write.send({}, t('requests:subjects.calendarRevocation'))
  }

  return (
    <>
      <Notice
        tone="success"
        message={t('subscription.active')}
        action={{ label: t('revoke.action'), onPress: () => setIsSheetOpen(true) }}
      />
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('revoke.title')}
        message={t('revoke.message')}
        confirmLabel={t('revoke.confirm')}
        write={write}
        disabledReason={offlineReason}
        onConfirm={confirmRevocation}
        onClose={closeSheet}
      />
    </>
  )
}
