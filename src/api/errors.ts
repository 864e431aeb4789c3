import { AxiosError, isAxiosError } from 'axios'
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'

import { i18n } from '../i18n'
import type { ErrorResponse } from './generated'

/** The server answered with a reason, written for the member. */
export type ResponseError = ErrorResponse & { kind: 'response'; status: number }

/** What a look-up found out about a write whose response was lost. */
type LookupError = { kind: 'notApplied' | 'resultUnavailable' | 'outcomeExpired' }

type TransportError = { kind: 'offline' | 'timeout' | 'busy' | 'unexpected' }

export type ApiError = ResponseError | LookupError | TransportError

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error
}

/** With `code`, matches only an error response that has that code. */
export function isResponseError(error: unknown, code?: string): error is ResponseError {
  return isApiError(error) && error.kind === 'response' && (!code || error.code === code)
}

/** The record does not exist, or the user may not see it. */
export function isDenial(error: unknown): boolean {
  return isResponseError(error) && (error.status === 403 || error.status === 404)
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorResponse | undefined>(error)) return { kind: 'unexpected' }
  if (error.code === AxiosError.ETIMEDOUT) return { kind: 'timeout' }
  if (error.code === AxiosError.ERR_CANCELED) return { kind: 'unexpected' }
  if (!error.response?.status) return { kind: 'offline' }

  const { data, headers, status } = error.response
  if (status === 503 && headers['retry-after']) return { kind: 'busy' }
  return data?.code && data.message ? { ...data, kind: 'response', status } : { kind: 'unexpected' }
}

/** Returns text for the member, for anything that a request can throw. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return i18n.t('unexpected', { ns: 'requests' })
  return error.kind === 'response' ? error.message : i18n.t(error.kind, { ns: 'requests' })
}

/**
 * Shows each of the error's `fieldErrors` on the form field of that name and focuses the first.
 * Returns false when none matches a field, in which case the caller must show the error itself.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  if (!isResponseError(error)) return false
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  )
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  )
  return fieldErrors.length > 0
}
