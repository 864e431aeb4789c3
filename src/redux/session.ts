import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { baseApi } from '../api/baseApi'
import { createAuthorizationRequest, isGrantRejected, parseAuthorizationCode } from '../api/oauth'
import { revocationQueued } from './revocations'
import type { AppThunk } from './store'

type EndReason = 'signedOut' | 'expired' | 'notStored'

type SessionState = { status: 'restoring' | 'active' | EndReason }

export type SignInResult = 'signedIn' | 'cancelled' | 'unreachable' | 'rejected'

const initialState: SessionState = { status: 'restoring' }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'active'
    },
    sessionEnded(state, action: PayloadAction<EndReason>) {
      state.status = action.payload
    },
  },
})

export const { sessionEnded, sessionStarted } = sessionSlice.actions

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    if (await apiClient.restoreSession()) dispatch(sessionStarted())
    else await dispatch(eraseSessionData('notStored'))
  }
}

export function signIn(): AppThunk<Promise<SignInResult>> {
  return async (dispatch, _getState, { apiClient, services }) => {
    const request = createAuthorizationRequest(services.apiUrl, services.oauthRedirectUri)
    try {
      // checkHealth rejects for an unreachable server, where the browser would show its own error
      // page.
      await apiClient.checkHealth()
      const result = await services.authBrowser.openAuthSession(request.url)
      if (result.status === 'cancelled') return 'cancelled'
      if (result.status === 'error') return 'unreachable'

      const code = parseAuthorizationCode(request, result.url)
      if (code === null) return 'rejected'
      await apiClient.startSession(request, code)
    } catch (error) {
      return isGrantRejected(error) ? 'rejected' : 'unreachable'
    }
    dispatch(sessionStarted())
    return 'signedIn'
  }
}

export function signOut(): AppThunk<Promise<void>> {
  return endSession('signedOut')
}

export function endSession(reason: EndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    // Queued instead of sent, because sign-out must work offline.
    const refreshToken = apiClient.getRefreshToken()
    if (refreshToken !== null) dispatch(revocationQueued(refreshToken))
    await Promise.all([apiClient.endSession(), dispatch(eraseSessionData(reason))])
  }
}

function eraseSessionData(reason: EndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage, services }) => {
    dispatch(sessionEnded(reason))
    dispatch(baseApi.util.resetApiState())
    await Promise.all([
      flushStorage(),
      services.pushService.clearNotifications(),
      services.fileViewer.clearFiles(),
    ])
  }
}
