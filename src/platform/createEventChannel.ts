import type { Unsubscribe } from './PlatformServices'

type EventChannel<Event> = {
  emit(event: Event): void
  subscribe(listener: (event: Event) => void): Unsubscribe
  hasListeners(): boolean
}

export function createEventChannel<Event>(): EventChannel<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
    hasListeners: () => listeners.size > 0,
  }
}
