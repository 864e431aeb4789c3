import { fireEvent, render, screen } from '@testing-library/react-native'
import { request } from 'react-native-permissions'

import { requestCameraPermission } from './cameraPermission'
import { ScannerView } from './ScannerView'

jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }))
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'))

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('maps the camera permission status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValueOnce(status)

  expect(await requestCameraPermission()).toBe(expected)
})

test('returns denied when the permission request fails', async () => {
  jest.mocked(request).mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'))

  expect(await requestCameraPermission()).toBe('denied')
})

test('passes the text of a scanned code to onScan', () => {
  const onScan = jest.fn()
  render(<ScannerView onScan={onScan} />)

  fireEvent(screen.getByTestId('scanner-camera'), 'readCode', {
    nativeEvent: { codeStringValue: 'ticket-code', codeFormat: 'qr' },
  })

  expect(onScan).toHaveBeenCalledWith('ticket-code')
})
