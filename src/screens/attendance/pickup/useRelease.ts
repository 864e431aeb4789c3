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

export type Refusal = { person: RosterPerson; adultName: string }

type Check =
  | { status: 'idle' | 'pending' | 'unanswered' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'refused' } & Refusal)

type Options = {
  session: SessionResponse
  personIds: string[]
  onReleased: (persons: RosterPerson[], adult: PickupAdultResponse) => void
}

/**
 * Asks the server before it records a pickup. The stored lists decide offline, and on the second
 * attempt after the server did not answer.
 */
export function useRelease({ session, personIds, onReleased }: Options) {
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const { lists, updatedAt, fetchCurrentLists } = usePickupLists(session.id, personIds)
  const [check, setCheck] = useState<Check>({ status: 'idle' })
  const canCheck = isOnline && check.status !== 'unanswered'

  function releaseIfListed(
    currentLists: PickupListResponse[],
    persons: RosterPerson[],
    adult: PickupAdultResponse,
  ) {
    const pickups: Pickup[] = []
    for (const person of persons) {
      const listedAdult = findListedAdult(currentLists, person.id, adult)
      if (!listedAdult) return setCheck({ status: 'refused', person, adultName: adult.name })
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
      const isRefused = isResponseError(error) && error.status < 500
      setCheck(isRefused ? { status: 'failed', error } : { status: 'unanswered' })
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
