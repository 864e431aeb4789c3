import type {
  OfferingEligibility,
  ParticipantRequest,
  PersonEligibility,
  RegistrationResponse,
} from '../../../api/generated'

/** The number of spots for each person id. */
export type Quantities = Partial<Record<string, number>>

/** Returns the saved participants, or else the one person who is eligible, if only one is. */
export function getDefaultQuantities(
  people: PersonEligibility[],
  saved: RegistrationResponse | undefined,
): Quantities {
  // The member chooses who takes the spots of a partial offer.
  if (saved?.offeredSpotCount) return {}
  if (saved) {
    return Object.fromEntries(saved.participants.map(({ id, quantity }) => [id, quantity]))
  }
  const eligiblePeople = people.filter(({ isEligible }) => isEligible)
  return eligiblePeople.length === 1 ? { [eligiblePeople[0].id]: 1 } : {}
}

/** Returns the entries of `next` that differ from `previous`, with 0 for a removed person. */
export function diffQuantities(previous: Quantities, next: Quantities): Quantities {
  return Object.fromEntries(
    Object.keys({ ...previous, ...next })
      .filter((id) => next[id] !== previous[id])
      .map((id) => [id, next[id] ?? 0]),
  )
}

/** Omits the people of a draft who are no longer eligible. */
export function listParticipants(
  people: PersonEligibility[],
  quantities: Quantities,
): Required<ParticipantRequest>[] {
  return people
    .filter(({ isEligible }) => isEligible)
    .map(({ id }) => ({ personId: id, quantity: quantities[id] ?? 0 }))
    .filter(({ quantity }) => quantity > 0)
}

/** The price of the spots of `listParticipants`, before a sibling discount and extras. */
export function calculateTotalCents(people: OfferingEligibility[], quantities: Quantities): number {
  return people
    .filter(({ isEligible }) => isEligible)
    .reduce((sum, { id, spotPriceCents }) => sum + spotPriceCents * (quantities[id] ?? 0), 0)
}
