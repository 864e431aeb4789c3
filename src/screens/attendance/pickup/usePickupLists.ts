import {
  api,
  useListPickupAdultsQuery,
  type PickupAdultResponse,
  type PickupListResponse,
} from '../../../api/generated'
import type { ApiError } from '../../../api/errors'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** Shorter than the default request timeout, because this request blocks the pickup. */
const CHECK_TIMEOUT_MS = 5_000

// Not cached: pickup lists persist only in the safety sheets, which are erased at their expiry.
api.enhanceEndpoints({ endpoints: { listPickupAdults: { keepUnusedDataFor: 0 } } })

/** Returns the pickup lists of `personIds` from the server, or else from the stored sheets. */
export function usePickupLists(sessionId: string, personIds: string[]) {
  const query = useListPickupAdultsQuery({ id: sessionId, personId: personIds })
  const sheetSet = useAppSelector((state) => selectSheetSet(state, sessionId))
  const storedLists = sheetSet?.sheets.map(({ personId, pickupAdults }) => ({
    personId,
    adults: pickupAdults,
  }))

  /** Rejects with an ApiError. */
  function fetchCurrentLists(): Promise<PickupListResponse[]> {
    return new Promise((resolve, reject) => {
      const timeoutError: ApiError = { kind: 'timeout' }
      const timer = setTimeout(() => reject(timeoutError), CHECK_TIMEOUT_MS)
      query
        .refetch()
        .unwrap()
        .then(resolve, reject)
        .finally(() => clearTimeout(timer))
    })
  }

  return {
    lists: query.data ?? storedLists ?? [],
    updatedAt: query.fulfilledTimeStamp ?? sheetSet?.fetchedAt,
    fetchCurrentLists,
  }
}

/** Finds `adult` in the list of `personId`. A contact's `id` differs between siblings' lists. */
export function findListedAdult(
  lists: PickupListResponse[],
  personId: string,
  adult: PickupAdultResponse,
): PickupAdultResponse | undefined {
  const adults = lists.find((list) => list.personId === personId)?.adults
  return adults?.find(
    ({ id, name, phone }) => id === adult.id || (name === adult.name && phone === adult.phone),
  )
}
