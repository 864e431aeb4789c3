import type { RentalCreate, RentalSlot } from '../../api/generated'
import { formatTimeRange } from '../../formatting'

/** A run of consecutive slots in the whole space, or in `sectionCount` of its sections. */
export type RentalTime = Pick<RentalCreate, 'startsAt' | 'hourCount' | 'sectionCount'>

/** Returns the slots that `time` covers, or none unless all of them are among the free `slots`. */
export function findSelectedSlots(slots: RentalSlot[], time: RentalTime | null): RentalSlot[] {
  const firstIndex = slots.findIndex(({ startsAt }) => startsAt === time?.startsAt)
  if (!time || firstIndex === -1) return []
  const freeSlots = slots
    .slice(firstIndex, firstIndex + time.hourCount)
    .filter(({ isFree }) => isFree)
  return freeSlots.length === time.hourCount ? freeSlots : []
}

/**
 * Returns the run after a press on `slot`. A selected slot shortens it. Any other slot extends it
 * if every hour in between is free, and otherwise starts a new run.
 */
export function toggleSlot(
  slots: RentalSlot[],
  selectedSlots: RentalSlot[],
  slot: RentalSlot,
): RentalSlot[] {
  const selectedIndex = selectedSlots.indexOf(slot)
  if (selectedIndex === 0) return selectedSlots.slice(1)
  if (selectedIndex > 0) return selectedSlots.slice(0, selectedIndex)
  const indexes = [...selectedSlots, slot].map((item) => slots.indexOf(item))
  const run = slots.slice(Math.min(...indexes), Math.max(...indexes) + 1)
  const isContinuous = run.slice(1).every(({ startsAt }, index) => startsAt === run[index].endsAt)
  return isContinuous && run.every(({ isFree }) => isFree) ? run : [slot]
}

export function convertToRentalTime(slots: RentalSlot[]): RentalTime | null {
  return slots.length > 0 ? { startsAt: slots[0].startsAt, hourCount: slots.length } : null
}

/** "2:00 – 4:00 PM", or null for no slots. */
export function formatSlotRange(slots: RentalSlot[], timeZone: string): string | null {
  const lastSlot = slots.at(-1)
  return lastSlot ? formatTimeRange(slots[0].startsAt, lastSlot.endsAt, timeZone) : null
}
