import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useApiClient } from '../../api/ApiClientContext'
import { useSignOutOtherDevicesMutation } from '../../api/generated'
import { ConfirmSheet, ListRow, useOfflineReason, useSnackbar } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useNotificationPermission } from '../../redux/push'

export function OtherDevicesRow() {
  const { t } = useTranslation('account')
  const apiClient = useApiClient()
  const { pushService } = usePlatformServices()
  const isPushPermitted = useNotificationPermission() === 'granted'
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [signOutOtherDevices, { error, isLoading, reset }] = useSignOutOtherDevicesMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function closeSheet() {
    setIsSheetOpen(false)
    reset()
  }

  async function confirmSignOut() {
    const deviceToken = isPushPermitted ? await pushService.register() : null
    const refreshToken = apiClient.getRefreshToken()
    if (refreshToken === null) return
    const result = await signOutOtherDevices({ currentDevice: { refreshToken, deviceToken } })
    if (!result.error) {
      closeSheet()
      showSnackbar(t('devices.done'))
    }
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
        loading={isLoading}
        error={error}
        disabledReason={offlineReason}
        onConfirm={confirmSignOut}
        onClose={closeSheet}
      />
    </>
  )
}
