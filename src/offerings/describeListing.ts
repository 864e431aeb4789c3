import { formatPrice } from '../formatting'
import { formatGroupPrice, formatGroupSchedule } from './groupText'
import type { Offering } from './Offering'
import { formatSchedule } from './scheduleText'

/** Returns the dates and the price of a program, an event or a whole group. */
export function describeListing(offering: Offering): { schedule: string; price: string } {
  const { group, branch, priceCents } = offering
  return group
    ? {
        schedule: formatGroupSchedule(group, branch.timezone),
        price: formatGroupPrice(group, branch.currency),
      }
    : { schedule: formatSchedule(offering), price: formatPrice(priceCents, branch.currency) }
}
