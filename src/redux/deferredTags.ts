import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { useEffect } from 'react'

import { api } from '../api/generated'
import { useAppDispatch, useAppSelector } from './hooks'
import type { CacheTag } from './offline/parts'
import type { AppThunk } from './store'

/** Stale cache tags, to be invalidated by `dueAt`, in milliseconds since the epoch. */
type DeferredTags = { tags: CacheTag[]; dueAt: number }

export const deferredTagsSlice = createSlice({
  name: 'deferredTags',
  initialState: null as DeferredTags | null,
  reducers: {
    tagsDeferred: (state, { payload: { tags, dueAt } }: PayloadAction<DeferredTags>) => ({
      tags: [...new Set([...(state?.tags ?? []), ...tags])],
      dueAt: Math.min(state?.dueAt ?? Infinity, dueAt),
    }),
    deferredTagsCleared: () => null,
  },
})

const { deferredTagsCleared } = deferredTagsSlice.actions
export const { tagsDeferred } = deferredTagsSlice.actions

export function invalidateDeferredTags(): AppThunk {
  return (dispatch, getState) => {
    const { deferredTags } = getState()
    if (!deferredTags) return
    dispatch(deferredTagsCleared())
    dispatch(api.util.invalidateTags(deferredTags.tags))
  }
}

/** Invalidates the deferred tags when they are due. */
export function useDeferredInvalidation(): void {
  const dispatch = useAppDispatch()
  const deferredTags = useAppSelector((state) => state.deferredTags)

  useEffect(() => {
    if (!deferredTags) return
    const delayMs = Math.max(deferredTags.dueAt - Date.now(), 0)
    const timer = setTimeout(() => dispatch(invalidateDeferredTags()), delayMs)
    return () => clearTimeout(timer)
  }, [deferredTags, dispatch])
}
