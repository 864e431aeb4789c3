import type { SyncPart } from '../api/generated'
import { PART_NAMES } from './offline/parts'
import { useSyncPartQuery } from './offline/sync'
import { useRefetchTriggers } from './useRefetchTriggers'

/** Keeps every part of `GET /sync` current for the whole session, whichever screens are open. */
export function OfflineSync() {
  useRefetchTriggers()
  return PART_NAMES.map((name) => <PartSubscription key={name} name={name} />)
}

function PartSubscription({ name }: { name: SyncPart }) {
  useSyncPartQuery(name)
  return null
}
