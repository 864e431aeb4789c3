import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { baseApi } from '../api/baseApi'
import { useAppSelector } from './hooks'
import type { AppThunk } from './store'

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isOnline: true,
    /** True from the start of an outage until the queries have been refetched after it. */
    needsRefetch: false,
    busyRetryCount: 0,
    foregroundCount: 0,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline
      if (!isOnline) state.needsRefetch = true
    },
    busyRetryScheduled(state) {
      state.busyRetryCount += 1
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(baseApi.internalActions.onOnline, (state) => {
        state.isOnline = true
        state.needsRefetch = false
      })
      .addCase(baseApi.internalActions.onFocus, (state) => {
        state.foregroundCount += 1
      }),
})

export const { busyRetryScheduled, connectivityChanged } = connectivitySlice.actions

export function reportDeviceConnectivity(isOnline: boolean): AppThunk {
  return (dispatch, getState) => {
    if (!isOnline) dispatch(connectivityChanged(false))
    else if (getState().connectivity.needsRefetch) dispatch(baseApi.internalActions.onOnline())
  }
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline)
}

/** Increases on each return to the foreground, so an effect that depends on it runs again. */
export function useForegroundCount(): number {
  return useAppSelector((state) => state.connectivity.foregroundCount)
}
