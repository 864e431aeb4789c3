import {
  api,
  useListPickupAdultsQuery,
  type PickupAdultResponse,
  type PickupListResponse,
} from '../../../api/generated'
import type { ApiError } from '../../../api/errors'
import { selectSheetSet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** Shorter than the request timeout, because a family is waiting at the door. */
const CHECK_TIMEOUT_MS = 5_000

// The safety sheets hold the only lasting copy, which is erased on time.
api.enhanceEndpoints({ endpoints: { listPickupAdults: { keepUnusedDataFor: 0 } } })

/** Returns who may pick up `personIds`: the server's current answer, or else the stored sheets'. */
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

/** Returns `adult` as the person's list has them. A contact has another id for each sibling. */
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
