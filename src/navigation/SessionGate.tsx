import { useAppSelector } from '../redux/hooks'
import { OfflineSync } from '../redux/OfflineSync'
import { useSafetySheetExpiry } from '../screens/attendance/safety/useSafetySheetExpiry'
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen'
import { AppNavigator } from './AppNavigator'
import { LaunchScreen } from './LaunchScreen'
import { ProfileGate } from './ProfileGate'

export function SessionGate() {
  const status = useAppSelector((state) => state.session.status)
  // Encrypted data outlives an expired session, so this runs without one too.
  useSafetySheetExpiry()
  if (status === 'restoring') return <LaunchScreen />
  if (status !== 'active') return <WelcomeScreen hasSessionExpired={status === 'expired'} />
  return (
    <>
      <OfflineSync />
      <ProfileGate>
        <AppNavigator />
      </ProfileGate>
    </>
  )
}
