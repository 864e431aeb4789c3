import '@testing-library/react-native/dont-cleanup-after-each'

import { cleanupAsync, configure } from '@testing-library/react-native'
import { i18n } from '../i18n'
import { FakeWebSocket } from './FakeWebSocket'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

configure({ asyncUtilTimeout: 20_000 })

// Replaces the library's automatic cleanup, which yields to the event loop before it unmounts.
// Navigator and list timers that are due would then update the tree outside `act`.
afterEach(cleanupAsync)

beforeEach(() => i18n.changeLanguage('en'))

Object.assign(globalThis, { WebSocket: FakeWebSocket })
beforeEach(() => {
  FakeWebSocket.instances = []
})
