import { renderWithProviders } from './renderWithProviders'
import type { RuntimeOptions, TestRuntime } from './runtime'

/** Runs a hook of `SessionEffects` in a signed-in app that has no screens. */
export function renderSessionHook(
  useHook: () => void,
  options?: RuntimeOptions,
): Promise<TestRuntime> {
  function HookHost() {
    useHook()
    return null
  }
  return renderWithProviders(<HookHost />, options)
}
