import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useRevokeCalendarSubscriptionMutation } from '../../api/generated'
import { ConfirmSheet, Notice, useOfflineReason, useSnackbar } from '../../components'

export function CalendarLinkStatus() {
  const { t } = useTranslation('schedule')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [revokeSubscription, revocation] = useRevokeCalendarSubscriptionMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function closeSheet() {
    setIsSheetOpen(false)
    revocation.reset()
  }

  async function confirmRevocation() {
    const { error } = await revokeSubscription()
    if (error) return
    closeSheet()
    showSnackbar(t('revoke.success'))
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
        loading={revocation.isLoading}
        error={revocation.error}
        disabledReason={offlineReason}
        onConfirm={confirmRevocation}
        onClose={closeSheet}
      />
    </>
  )
}
