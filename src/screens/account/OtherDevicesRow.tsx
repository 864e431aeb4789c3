import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useApiClient } from '../../api/ApiClientContext'
import { ConfirmSheet, ListRow, useOfflineReason, useSnackbar } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useNotificationPermission } from '../../redux/push'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

export function OtherDevicesRow() {
  const { t } = useTranslation(['account', 'requests'])
  const apiClient = useApiClient()
  const { pushService } = usePlatformServices()
  const isPushPermitted = useNotificationPermission() === 'granted'
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const write = useIdempotentWrite('signOutOtherDevices', {
    isOpen: isSheetOpen,
    onSuccess() {
      closeSheet()
      showSnackbar(t('devices.done'))
    },
  })

  function closeSheet() {
    setIsSheetOpen(false)
    write.clearError()
  }

  async function confirmSignOut() {
    const deviceToken = isPushPermitted ? await pushService.register() : null
    const refreshToken = apiClient.getRefreshToken()
    if (refreshToken === null) return
    write.send(
      { currentDevice: { refreshToken, deviceToken } },
      t('requests:subjects.otherDevices'),
    )
  }

  return (
    <>
      <ListRow
        chevron
        icon="cellphone-remove"
        title={t('devices.title')}
        subtitle={t('devices.summary')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('devices.title')}
        message={t('devices.message')}
        confirmLabel={t('devices.confirm')}
        write={write}
        disabledReason={offlineReason}
        onConfirm={confirmSignOut}
        onClose={closeSheet}
      />
    </>
  )
}
