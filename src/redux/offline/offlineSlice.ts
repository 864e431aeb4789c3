import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { findDeniedRecordId } from '../../api/deniedRecords'
import type {
  BranchUpdateResponse,
  RegistrationResponse,
  ScheduleItem,
  SyncPart,
  SyncResponse,
  UserResponse,
} from '../../api/generated'
import { infiniteApi } from '../../api/infiniteEndpoints'
import { sessionEnded } from '../session'
import type { SyncedParts } from './parts'
import { compareStarts, getPeriod } from './schedule'

export type OfflineData = SyncedParts & {
  /** The pages that have been loaded of each of these two lists. */
  pastRegistrations: RegistrationResponse[]
  branchUpdates: BranchUpdateResponse[]
  /** The sessions that `persist:root` held without their registration. The first sync ends it. */
  importedSchedule: ScheduleItem[]
}

export type EntryName = keyof OfflineData

export type OfflineState = {
  /** `digest` is set while `value` is exactly what `GET /sync` returned. */
  entries: { [Name in EntryName]?: { value: OfflineData[Name]; digest?: string } }
  /** When the server last sent or confirmed each entry, in milliseconds since the epoch. */
  receivedAt: Partial<Record<EntryName, number>>
  /** Increases when a write's result is applied, which a response in flight may predate. */
  writeCount: number
}

type SyncResult = { names: SyncPart[]; response: SyncResponse; receivedAt: number }

const RECORD_LIST_NAMES = [
  'upcomingRegistrations',
  'pastRegistrations',
  'latestUpdates',
  'branchUpdates',
  'closures',
] as const

const initialState: OfflineState = { entries: {}, receivedAt: {}, writeCount: 0 }

const { branchUpdatePages, registrationPages } = infiniteApi.endpoints

/** Follows each sync of `me`, changed or not. */
export const profileLoaded = createAction<UserResponse>('offline/profileLoaded')

/** The signed-in user's data that screens show at once and without a network. */
export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    offlineStateRestored: (state, action: PayloadAction<Omit<OfflineState, 'writeCount'>>) => ({
      ...state,
      ...action.payload,
    }),
    partsSynced(state, { payload: { names, response, receivedAt } }: PayloadAction<SyncResult>) {
      for (const name of names) {
        const entry = { value: response[name], digest: response.digests[name] }
        if (entry.value !== null) Object.assign(state.entries, { [name]: entry })
        state.receivedAt[name] = receivedAt
      }
      if (names.includes('upcomingRegistrations')) delete state.entries.importedSchedule
    },
    registrationsWritten(state, { payload: changed }: PayloadAction<RegistrationResponse[]>) {
      for (const period of ['upcoming', 'past'] as const) {
        const name = `${period}Registrations` as const
        const stored = state.entries[name]?.value
        if (!stored) continue
        const direction = period === 'past' ? -1 : 1
        const value = [
          ...stored.filter(({ id }) => !changed.some((item) => item.id === id)),
          ...changed.filter((item) => getPeriod(item) === period),
        ].sort((first, second) => direction * compareStarts(first, second))
        state.entries[name] = { value }
      }
      state.writeCount += 1
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(registrationPages.matchFulfilled, (state, { meta, payload }) => {
        if (meta.arg.originalArgs.period !== 'past') return
        state.entries.pastRegistrations = { value: listItems(payload) }
        state.receivedAt.pastRegistrations = meta.fulfilledTimeStamp
      })
      .addMatcher(branchUpdatePages.matchFulfilled, (state, { meta, payload }) => {
        state.entries.branchUpdates = { value: listItems(payload) }
        state.receivedAt.branchUpdates = meta.fulfilledTimeStamp
      })
      .addDefaultCase((state, action) => {
        const recordId = findDeniedRecordId(action)
        if (recordId !== null) removeRecord(state, recordId)
      }),
})

export const { offlineStateRestored, partsSynced, registrationsWritten } = offlineSlice.actions

function listItems<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items)
}

function removeRecord({ entries }: OfflineState, recordId: string): void {
  const isKept = ({ id }: { id: string }) => id !== recordId
  for (const name of RECORD_LIST_NAMES) {
    const records: { id: string }[] = entries[name]?.value ?? []
    if (!records.every(isKept))
      Object.assign(entries, { [name]: { value: records.filter(isKept) } })
  }
  const me = entries.me?.value
  if (me && !me.householdMembers.every(isKept)) {
    entries.me = { value: { ...me, householdMembers: me.householdMembers.filter(isKept) } }
  }
}
