import type {
  CheckoutItem,
  CheckoutState,
  RegistrationCreate,
  RegistrationResponse,
} from '../api/generated'
import { formatList } from '../formatting'

/** What the first step chooses from: a program group, or one program or event. */
export type Activity = Pick<RegistrationResponse, 'kind' | 'refId'> & { groupId?: string }

export type OrderItem = CheckoutItem & { registration: RegistrationResponse }

/** Returns the items included in the wizard's steps and total, sorted by start time. */
export function listOrderItems({ items, registrations }: CheckoutState): OrderItem[] {
  return registrations.flatMap((registration) =>
    items
      .filter(({ registrationId }) => registrationId === registration.id)
      .map((item) => ({ ...item, registration })),
  )
}

/** Only a class booking has no order, and it never reaches a step of the wizard. */
export function getOrderId({ orderId, registration }: CheckoutState): string {
  return orderId ?? registration.id
}

/** An offer is for one program, even if that belongs to a group. */
export function getActivity({
  kind,
  refId,
  group,
  canAcceptOffer,
}: RegistrationResponse): Activity {
  return { kind, refId, groupId: canAcceptOffer ? undefined : group?.id }
}

export function getActivityTitle({ group, title }: RegistrationResponse): string {
  return group?.title ?? title
}

/** Splits `registrations` into one list for each group and each other program or event. */
export function groupByActivity(registrations: RegistrationResponse[]): RegistrationResponse[][] {
  const lists = new Map<string, RegistrationResponse[]>()
  for (const registration of registrations) {
    const key = registration.group?.id ?? registration.refId
    lists.set(key, [...(lists.get(key) ?? []), registration])
  }
  return [...lists.values()]
}

/** "Summer Day Camp and Water Safety". */
export function getOrderTitle(checkout: CheckoutState): string {
  const registrations = listOrderItems(checkout).map(({ registration }) => registration)
  if (registrations.length === 1) return registrations[0].title
  return formatList(groupByActivity(registrations).map(([first]) => getActivityTitle(first)))
}

export function listUnfinishedRegistrations(
  checkout: CheckoutState | null,
): RegistrationResponse[] {
  return (checkout?.registrations ?? []).filter(
    ({ canResume, canAcceptOffer }) => canResume || canAcceptOffer,
  )
}

/** Returns the request that keeps the order's drafts, holds and offers as they are. */
export function listRequestItems(checkout: CheckoutState): RegistrationCreate[] {
  return listUnfinishedRegistrations(checkout).map(({ refId, participants }) => ({
    refId,
    participants: participants.map(({ id, quantity }) => ({ personId: id, quantity })),
  }))
}

/** Returns the first of `registrations` from each order. */
export function listOnePerOrder(registrations: RegistrationResponse[]): RegistrationResponse[] {
  return registrations.filter(
    (item) =>
      item.orderId === null ||
      item === registrations.find(({ orderId }) => orderId === item.orderId),
  )
}
