import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Language } from '../i18n'

/** Belongs to the device, so it outlives a sign-out. */
type Preferences = {
  appearance: 'system' | 'light' | 'dark'
  language: 'system' | Language
  areRemindersEnabled: boolean
}

const initialState: Preferences = {
  appearance: 'system',
  language: 'system',
  areRemindersEnabled: true,
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
})

export const { preferencesChanged } = preferencesSlice.actions
