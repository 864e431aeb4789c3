import { render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { AppRoot } from '../App'
import type { AppRuntime } from '../redux/store'
import type { FakePlatformServices } from './fakePlatformServices'
import {
  createRuntime,
  startRuntime,
  stopRuntime,
  type RuntimeOptions,
  type TestRuntime,
} from './runtime'

type Options = RuntimeOptions & {
  /** The path of the link that launches the app, such as `registrations/<id>`. */
  target?: string
}

/** Launches the whole app, signed in by default, and waits for its first screen. */
export async function renderApp({ target, ...options }: Options = {}): Promise<TestRuntime> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(target ? `fieldhouse://${target}` : null)
  const runtime = await startRuntime(options)
  render(<AppRoot runtime={runtime} />)
  await screen.findAllByRole('button')
  return runtime
}

export async function restartApp({ services }: TestRuntime, target?: string): Promise<TestRuntime> {
  await stopRuntime()
  return renderApp({ services, storeTokens: false, target })
}

/** Launches the whole app without waiting for its stored state. */
export function renderLaunch(services: FakePlatformServices): AppRuntime {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null)
  const runtime = createRuntime(services)
  render(<AppRoot runtime={runtime} />)
  return runtime
}
