import { useEffect } from 'react'

import { useRegisterDeviceMutation } from '../../api/generated'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useForegroundCount, useIsOnline } from '../../redux/connectivity'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import {
  loadPermissionStatus,
  requestPermission,
  useNotificationPermission,
} from '../../redux/push'

/** Asks for permission after the first booking, and sends the device token once it is granted. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch()
  const { pushService } = usePlatformServices()
  const foregroundCount = useForegroundCount()
  const hasBooked = useAppSelector((state) => state.push.hasBooked)
  const isOnline = useIsOnline()
  const isPermitted = useNotificationPermission() === 'granted'
  const [registerDevice] = useRegisterDeviceMutation()

  // The user can change the permission in the system's settings.
  useEffect(() => {
    dispatch(loadPermissionStatus())
  }, [dispatch, foregroundCount])

  useEffect(() => {
    if (hasBooked) dispatch(requestPermission())
  }, [dispatch, hasBooked])

  useEffect(() => {
    if (!isPermitted || !isOnline) return
    pushService.register().then((token) => {
      if (token) registerDevice({ deviceRegistration: { token } })
    })
  }, [isOnline, isPermitted, pushService, registerDevice])
}
