import { isResponseError } from './errors'

/** The rejection handler of a DELETE, whose retry after a lost response finds nothing to delete. */
export function ignoreNotFound(error: unknown): void {
  if (!isResponseError(error, 'not_found')) throw error
}
