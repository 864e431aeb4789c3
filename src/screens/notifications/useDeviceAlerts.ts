import { useEffect } from 'react'

import { useMarkNotificationReadMutation } from '../../api/generated'
import { useOpenTarget } from '../../navigation/useOpenTarget'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { invalidateDeferredTags } from '../../redux/deferredTags'
import { useAppDispatch } from '../../redux/hooks'
import { useNotificationPermission } from '../../redux/push'
import { isReminderId } from './reminders'

/** Shows incoming messages as system notifications, and opens the target of a pressed one. */
export function useDeviceAlerts(): void {
  const dispatch = useAppDispatch()
  const { pushService } = usePlatformServices()
  const isPermitted = useNotificationPermission() === 'granted'
  const openTarget = useOpenTarget()
  const [markRead] = useMarkNotificationReadMutation()

  useEffect(() => {
    if (isPermitted) return pushService.onMessage(pushService.showNotification)
  }, [isPermitted, pushService])

  useEffect(
    () =>
      pushService.onNotificationPress(({ id, target }) => {
        if (!isReminderId(id)) markRead({ id })
        // The target may already be open, in which case the navigation state does not change.
        dispatch(invalidateDeferredTags())
        openTarget(target)
      }),
    [dispatch, markRead, openTarget, pushService],
  )
}
