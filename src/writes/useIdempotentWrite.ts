import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { v4 as createUuid } from 'uuid'

import type { ApiError } from '../api/errors'
import type { WriteStatus } from '../components'
import { useLatestCallback } from '../components/core/useLatestCallback'
import { useAppDispatch, useAppSelector } from '../redux/hooks'
import type { WriteArgs, WriteName, WriteResult } from './endpoints'
import { getFormId, selectPendingWrite, writeReported } from './pendingWrites'
import { sendWrite } from './sendWrite'
import { useIsRouteRemoved } from './useIsRouteRemoved'
import { useWriteProgress } from './useWriteProgress'
import { formClosed, formOpened, isOutcome, type Outcome } from './writeProgress'

type Options<Name extends WriteName> = {
  /** Separates the forms of one endpoint, usually by the id of the record that they act on. */
  scope?: string
  /** False while the caller is mounted but its form is hidden. */
  isOpen?: boolean
  /** False to receive the outcome while another screen covers the form. */
  requiresFocus?: boolean
  /** The form stays locked until a returned promise settles. */
  onSuccess?: (result: WriteResult<Name>) => unknown
  /** Return true after showing the error elsewhere, such as on a field, to leave `error` unset. */
  onError?: (error: ApiError) => boolean
}

export type IdempotentWrite<Name extends WriteName> = WriteStatus & {
  /** `subject` names the write to the user. The outcome goes to the callbacks and to `error`. */
  send(args: WriteArgs<Name>, subject: string, key?: string): Promise<void>
}

/**
 * Sends a form's write, and looks up its outcome when the response is lost. A form that is opened
 * again, also after a restart, is still locked and receives the outcome. If none is on screen by
 * then, WriteOutcomeSheets reports it.
 */
export function useIdempotentWrite<Name extends WriteName>(
  endpointName: Name,
  { scope, isOpen = true, requiresFocus = true, onSuccess, onError }: Options<Name> = {},
): IdempotentWrite<Name> {
  const dispatch = useAppDispatch()
  const isRouteRemoved = useIsRouteRemoved()
  const isOnScreen = (useIsFocused() || !requiresFocus) && isOpen && !isRouteRemoved
  const formId = getFormId(endpointName, scope)
  const pendingWrite = useAppSelector((state) => selectPendingWrite(state, formId))
  const progress = useWriteProgress(pendingWrite)
  const [error, setError] = useState<ApiError>()
  const [isFinishing, setIsFinishing] = useState(false)

  useEffect(() => {
    if (!isOnScreen) return
    dispatch(formOpened(formId))
    return () => {
      dispatch(formClosed(formId))
    }
  }, [dispatch, formId, isOnScreen])

  const reportOutcome = useLatestCallback((outcome: Outcome) => {
    if (outcome.status === 'failed') {
      if (!onError?.(outcome.error)) setError(outcome.error)
      return
    }
    const completion = onSuccess?.(outcome.result as WriteResult<Name>)
    if (completion instanceof Promise) {
      setIsFinishing(true)
      completion.finally(() => setIsFinishing(false))
    }
  })

  useEffect(() => {
    if (!isOnScreen || !pendingWrite || !isOutcome(progress)) return
    dispatch(writeReported(pendingWrite.key))
    reportOutcome(progress)
  }, [dispatch, isOnScreen, pendingWrite, progress, reportOutcome])

  function send(args: WriteArgs<Name>, subject: string, key: string = createUuid()) {
    setError(undefined)
    return dispatch(sendWrite({ key, endpointName, formId, subject }, args))
  }

  return {
    send,
    clearError: () => setError(undefined),
    error,
    isLocked: pendingWrite !== undefined || isFinishing,
    isChecking: progress?.status === 'checking',
    subject: pendingWrite?.subject,
  }
}
