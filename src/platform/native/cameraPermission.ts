import { Platform } from 'react-native'
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions'

/** A blocked permission and a missing camera both count as denied. */
export async function requestCameraPermission(): Promise<'granted' | 'denied'> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA
  const status = await request(permission).catch(() => RESULTS.UNAVAILABLE)
  return status === RESULTS.GRANTED ? 'granted' : 'denied'
}
