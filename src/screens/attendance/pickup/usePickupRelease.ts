import { useState } from 'react'

import { isResponseError } from '../../../api/errors'
import type {
  PickupAdultResponse,
  PickupListResponse,
  RosterPerson,
  SessionResponse,
} from '../../../api/generated'
import { recordPickups, type Pickup } from '../../../redux/attendance/actions'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppDispatch } from '../../../redux/hooks'
import { findListedAdult, usePickupLists } from './usePickupLists'

export type DeniedPickup = { person: RosterPerson; adultName: string }

type AuthorizationCheck =
  | { status: 'idle' | 'pending' | 'unreachable' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'denied' } & DeniedPickup)

type Options = {
  session: SessionResponse
  personIds: string[]
  onReleased: (persons: RosterPerson[], adult: PickupAdultResponse) => void
}

/**
 * `releasePersons` fetches the pickup lists before it records a pickup. It uses the stored `lists`
 * instead while `canCheck` is false: offline, or after a timeout, network error or 5xx response.
 */
export function usePickupRelease({ session, personIds, onReleased }: Options) {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const { lists, updatedAt, fetchCurrentLists } = usePickupLists(session.id, personIds)
  const [check, setCheck] = useState<AuthorizationCheck>({ status: 'idle' })
  const canCheck = isOnline && check.status !== 'unreachable'

  function releaseIfListed(
    currentLists: PickupListResponse[],
    persons: RosterPerson[],
    adult: PickupAdultResponse,
  ) {
    const pickups: Pickup[] = []
    for (const person of persons) {
      const listedAdult = findListedAdult(currentLists, person.id, adult)
      if (!listedAdult) return setCheck({ status: 'denied', person, adultName: adult.name })
      pickups.push({ person, adult: listedAdult })
    }
    dispatch(recordPickups(session, pickups))
    onReleased(persons, adult)
  }

  async function releasePersons(persons: RosterPerson[], adult: PickupAdultResponse) {
    if (!canCheck) return releaseIfListed(lists, persons, adult)
    setCheck({ status: 'pending' })
    try {
      releaseIfListed(await fetchCurrentLists(), persons, adult)
    } catch (error) {
      const isClientError = isResponseError(error) && error.status < 500
      setCheck(isClientError ? { status: 'failed', error } : { status: 'unreachable' })
    }
  }

  return {
    lists,
    updatedAt,
    check,
    canCheck,
    releasePersons,
    resetCheck: () => setCheck({ status: 'idle' }),
  }
}
