import { setBrightnessLevel } from '@adrianso/react-native-device-brightness'
import { waitFor } from '@testing-library/react-native'

import { createBrightness } from './brightness'
import { emitAppState } from '../../testing/emitAppState'

const ORIGINAL_LEVEL = 0.4
let mockLevel: number

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: jest.fn(async (level) => {
    mockLevel = level
  }),
}))

beforeEach(() => {
  mockLevel = ORIGINAL_LEVEL
})

test('raises the level to the maximum', async () => {
  await createBrightness().maximizeBrightness()

  expect(mockLevel).toBe(1)
})

test('restores the original level after maximizing twice', async () => {
  const brightness = createBrightness()
  await brightness.maximizeBrightness()
  await brightness.maximizeBrightness()

  await brightness.restoreBrightness()

  expect(mockLevel).toBe(ORIGINAL_LEVEL)
})

test('restores the level when maximizing has not finished', async () => {
  const brightness = createBrightness()

  await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()])

  expect(mockLevel).toBe(ORIGINAL_LEVEL)
})

test('restores the level when the app leaves the foreground', async () => {
  await createBrightness().maximizeBrightness()

  emitAppState('inactive')

  await waitFor(() => expect(mockLevel).toBe(ORIGINAL_LEVEL))
})

test('maximizes again when the app returns to the foreground', async () => {
  await createBrightness().maximizeBrightness()
  emitAppState('background')
  await waitFor(() => expect(mockLevel).toBe(ORIGINAL_LEVEL))

  emitAppState('active')

  await waitFor(() => expect(mockLevel).toBe(1))
})

test('resolves when the native module fails', async () => {
  jest.mocked(setBrightnessLevel).mockRejectedValueOnce(new Error('no current activity'))

  await expect(createBrightness().maximizeBrightness()).resolves.toBeUndefined()
})
