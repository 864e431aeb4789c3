import type { PlatformServices } from '../../platform/PlatformServices'
import { createTaskQueue } from '../../platform/createTaskQueue'
import { offlineStateRestored, type EntryName, type OfflineState } from '../offline/offlineSlice'
import { PART_NAMES, PARTS } from '../offline/parts'
import { preferencesRestored, type Preferences } from '../preferences'
import type { AppStore, RootState } from '../store'
import { getStorageKey, KEY_PREFIX, listChanges, type StoredEntries } from './entryFormat'
import { ENTRY_VERSION } from './entryMigrations'
import { importRootRow, ROOT_ROW_KEY } from './importRootRow'
import { readEntries } from './readEntries'
import type { RetryingWriter } from './retries'

const MIN_SAVE_INTERVAL_MS = 1_000

const STORED_ENTRY_NAMES: EntryName[] = [
  ...PART_NAMES.filter((name) => PARTS[name].isStored),
  'pastRegistrations',
  'branchUpdates',
  'importedSchedule',
]

/**
 * Keeps the offline slice and the preferences in unencrypted storage. Only an entry that has changed
 * in the store is written, so one that could not be read is never replaced by an empty value.
 */
export function createOfflinePersistor(
  store: AppStore,
  storage: PlatformServices['keyValueStorage'],
  writeWithRetries: RetryingWriter,
) {
  const enqueueTask = createTaskQueue()
  let savedEntries: StoredEntries | null = null
  let hasRootRow = true
  let lastSaveAt = -Infinity
  let saveTimer: ReturnType<typeof setTimeout> | undefined
  let unsubscribe: (() => void) | undefined

  async function restore(): Promise<void> {
    const [storedEntries, importedEntries] = await Promise.all([
      readEntries(storage, [...STORED_ENTRY_NAMES, 'preferences', 'receivedAt']),
      importRootRow(storage),
    ])
    savedEntries = { ...selectEntries(store.getState()), ...storedEntries }
    let previousState = store.getState()
    unsubscribe = store.subscribe(() => {
      const { offline, preferences } = previousState
      previousState = store.getState()
      if (offline !== previousState.offline || preferences !== previousState.preferences) {
        scheduleSave()
      }
    })

    const { preferences, receivedAt, ...entries } = { ...importedEntries, ...storedEntries }
    if (preferences) store.dispatch(preferencesRestored(preferences.value as Preferences))
    store.dispatch(
      offlineStateRestored({
        entries: entries as OfflineState['entries'],
        receivedAt: receivedAt?.value ?? {},
      }),
    )
  }

  function scheduleSave(): void {
    // The upper bound applies when the device's clock is set back.
    const delayMs = Math.min(lastSaveAt + MIN_SAVE_INTERVAL_MS - Date.now(), MIN_SAVE_INTERVAL_MS)
    saveTimer ??= setTimeout(flush, Math.max(0, delayMs))
  }

  function flush(): Promise<void> {
    clearTimeout(saveTimer)
    saveTimer = undefined
    return writeWithRetries(KEY_PREFIX, () => enqueueTask(save))
  }

  async function save(): Promise<void> {
    if (savedEntries === null) return
    const state = store.getState()
    const entries = selectEntries(state)
    for (const { key, text } of listChanges(savedEntries, entries, ENTRY_VERSION)) {
      lastSaveAt = Date.now()
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text))
    }
    savedEntries = entries

    const hasSessionEnded = !['restoring', 'active'].includes(state.session.status)
    if (hasSessionEnded) await removeSessionKeys()
    if (hasRootRow && (hasSessionEnded || entries.me)) {
      await storage.removeItem(ROOT_ROW_KEY)
      hasRootRow = false
    }
  }

  /** Includes the keys that could not be read, which `savedEntries` lacks. */
  async function removeSessionKeys(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(KEY_PREFIX) && key !== getStorageKey('preferences'),
    )
    await Promise.all(keys.map((key) => storage.removeItem(key)))
  }

  return { restore, flush, pause: () => unsubscribe?.() }
}

function selectEntries({ offline, preferences }: RootState): StoredEntries {
  return {
    ...Object.fromEntries(STORED_ENTRY_NAMES.map((name) => [name, offline.entries[name]])),
    preferences: { value: preferences },
    receivedAt: { value: offline.receivedAt },
  }
}
