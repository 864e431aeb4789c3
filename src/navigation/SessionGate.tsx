import { useRequiredUpdateUrl } from '../api/useRequiredUpdateUrl'
import { useAppSelector } from '../redux/hooks'
import { OfflineSync } from '../redux/OfflineSync'
import { useTokenRevocation } from '../redux/useTokenRevocation'
import { useSafetySheetExpiry } from '../screens/attendance/safety/useSafetySheetExpiry'
import { useDraftPhotoStorage } from '../screens/incidents/report/useDraftPhotoStorage'
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen'
import { AppNavigator } from './AppNavigator'
import { LaunchScreen } from './LaunchScreen'
import type { AppLinkingOptions } from './linking'
import { OutdatedAppNavigator } from './OutdatedAppNavigator'
import { ProfileGate } from './ProfileGate'
import { UnreadableStorageScreen } from './UnreadableStorageScreen'
import { useFailedWriteNotice } from './useFailedWriteNotice'

type Props = { linking: AppLinkingOptions }

export function SessionGate({ linking }: Props) {
  const status = useAppSelector((state) => state.session.status)
  const updateUrl = useRequiredUpdateUrl()
  const unreadableStore = useAppSelector((state) => state.storageStatus.unreadableStore)
  useFailedWriteNotice()
  // Encrypted state outlives an expired session, so these hooks also run while signed out.
  useSafetySheetExpiry()
  useDraftPhotoStorage()
  useTokenRevocation()
  if (status === 'restoring') {
    if (!unreadableStore) return <LaunchScreen />
    return <UnreadableStorageScreen key={unreadableStore} store={unreadableStore} />
  }
  if (status !== 'active') return <WelcomeScreen hasSessionExpired={status === 'expired'} />
  return (
    <>
      <OfflineSync />
      <ProfileGate>
        {updateUrl ? (
          <OutdatedAppNavigator storeUrl={updateUrl} />
        ) : (
          <AppNavigator linking={linking} />
        )}
      </ProfileGate>
    </>
  )
}
