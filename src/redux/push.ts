import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { RegistrationResponse } from '../api/generated'
import type { PermissionStatus } from '../platform/PlatformServices'
import { listChangedRegistrations } from './changedRegistrations'
import { useAppSelector } from './hooks'
import { sessionEnded } from './session'
import type { AppThunk } from './store'

type PushState = {
  /** Null until the device has reported it. */
  permissionStatus: PermissionStatus | null
  /** Whether the user has completed a booking on this device since the app started. */
  hasBooked: boolean
}

const initialState: PushState = { permissionStatus: null, hasBooked: false }

/** A hold does not count, so that the permission prompt never interrupts a checkout. */
function isBooked({ status }: RegistrationResponse): boolean {
  return status === 'confirmed' || status === 'waitlisted' || status === 'requested'
}

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionStatusLoaded(state, action: PayloadAction<PermissionStatus>) {
      state.permissionStatus = action.payload
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addDefaultCase((state, action) => {
        if (listChangedRegistrations(action).some(isBooked)) state.hasBooked = true
      }),
})

export function loadPermissionStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.pushService.getPermissionStatus()
    dispatch(pushSlice.actions.permissionStatusLoaded(status))
  }
}

/** Shows the system's prompt, unless the user has already answered it. */
export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.pushService.register()
    await dispatch(loadPermissionStatus())
  }
}

export function useNotificationPermission(): PermissionStatus | null {
  return useAppSelector((state) => state.push.permissionStatus)
}
