import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** The refresh tokens of ended sessions that the server has not revoked yet, oldest first. */
type RevocationsState = { refreshTokens: string[] }

const initialState: RevocationsState = { refreshTokens: [] }

export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState,
  reducers: {
    revocationQueued(state, action: PayloadAction<string>) {
      state.refreshTokens.push(action.payload)
    },
    revocationCompleted(state, action: PayloadAction<string>) {
      state.refreshTokens = state.refreshTokens.filter((token) => token !== action.payload)
    },
  },
})

export const { revocationCompleted, revocationQueued } = revocationsSlice.actions
