import { useGetMeQuery } from '../api/generated'
import { useRefetchTriggers } from './useRefetchTriggers'

/**
 * Subscribes for the whole session to the queries that must be readable offline. They are thus
 * stored before their screens are first opened, and RTK Query never evicts them.
 */
export function OfflineSync() {
  useGetMeQuery()
  useRefetchTriggers()
  return null
}
