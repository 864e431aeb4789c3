import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { useAppSelector } from '../redux/hooks'
import type { RootState } from '../redux/store'
import type { WriteName } from './endpoints'

/** A write whose outcome the user has not been told. It holds no request body. */
export type PendingWrite = {
  key: string
  endpointName: WriteName
  /** Identifies the form that is locked meanwhile; see `getFormId`. */
  formId: string
  /** Names the write in the user's words, such as "Payment of $5.00". */
  subject: string
  sentAt: number
}

/** Stored, so that the outcome is looked up after a restart. */
export const pendingWritesSlice = createSlice({
  name: 'pendingWrites',
  initialState: [] as PendingWrite[],
  reducers: {
    writeStarted(writes, { payload: write }: PayloadAction<PendingWrite>) {
      writes.push(write)
    },
    writeReported: (writes, { payload: key }: PayloadAction<string>) =>
      writes.filter((write) => write.key !== key),
  },
})

export const { writeReported, writeStarted } = pendingWritesSlice.actions

export function getFormId(endpointName: WriteName, scope = ''): string {
  return `${endpointName}/${scope}`
}

export function selectPendingWrite(state: RootState, formId: string): PendingWrite | undefined {
  return state.encrypted.pendingWrites.find((write) => write.formId === formId)
}

/** For a screen that shows data which a form's unreported write may have changed. */
export function useHasPendingWrite(endpointName: WriteName, scope = ''): boolean {
  return useHasAnyPendingWrite(endpointName, [scope])
}

export function useHasAnyPendingWrite(endpointName: WriteName, scopes: string[]): boolean {
  return useAppSelector((state) =>
    scopes.some((scope) => selectPendingWrite(state, getFormId(endpointName, scope))),
  )
}
