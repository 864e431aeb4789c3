import { createNextState } from '@reduxjs/toolkit'
import type { PersistedState } from 'redux-persist'

type StoredState = NonNullable<PersistedState> & {
  api?: { queries: Partial<Record<string, { data: { id: string } }>> }
  preferences?: { areRemindersEnabled?: boolean; byUserId?: object }
}

/** Gives the phone's reminder toggle to the signed-in user, and completes the stored profile. */
export function migrateAccountPreferences(state: PersistedState): PersistedState {
  return createNextState(state as StoredState, ({ api, preferences }) => {
    const me = api?.queries['getMe(undefined)']?.data
    if (me) Object.assign(me, { version: 1, hasChosenLanguage: true })
    if (!preferences) return
    const { areRemindersEnabled } = preferences
    preferences.byUserId = me ? { [me.id]: { areRemindersEnabled, unsavedLanguage: null } } : {}
    delete preferences.areRemindersEnabled
  })
}
