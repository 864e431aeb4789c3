import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Language } from '../i18n'

type AccountPreferences = {
  areRemindersEnabled: boolean
  /** A language selected in Settings that the server has not stored yet. */
  unsavedLanguage: Language | null
}

type DevicePreferences = { appearance: 'system' | 'light' | 'dark'; language: 'system' | Language }

/** Preferences are not cleared at sign-out. */
export type Preferences = DevicePreferences & {
  byUserId: Partial<Record<string, AccountPreferences>>
}

const DEFAULT_ACCOUNT_PREFERENCES: AccountPreferences = {
  areRemindersEnabled: true,
  unsavedLanguage: null,
}

const initialState: Preferences = { appearance: 'system', language: 'system', byUserId: {} }

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored: (_state, action: PayloadAction<Preferences>) => action.payload,
    preferencesChanged: (state, action: PayloadAction<Partial<DevicePreferences>>) => ({
      ...state,
      ...action.payload,
    }),
    accountPreferencesChanged(
      { byUserId },
      action: PayloadAction<{ userId: string } & Partial<AccountPreferences>>,
    ) {
      const { userId, ...changes } = action.payload
      byUserId[userId] = { ...DEFAULT_ACCOUNT_PREFERENCES, ...byUserId[userId], ...changes }
    },
  },
  selectors: {
    selectAccountPreferences: ({ byUserId }, userId: string) =>
      byUserId[userId] ?? DEFAULT_ACCOUNT_PREFERENCES,
  },
})

export const { accountPreferencesChanged, preferencesChanged, preferencesRestored } =
  preferencesSlice.actions
export const { selectAccountPreferences } = preferencesSlice.selectors
