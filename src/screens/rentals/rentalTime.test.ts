import { createRentalDay } from '../../testing/factories/rentals'
import { findSelectedSlots, toggleSlot } from './rentalTime'

const { slots } = createRentalDay('2027-01-16')
const [first, second, third, fourth] = slots

test.each([
  ['starts a run', [], second, [second]],
  ['extends a run at its end', [second], third, [second, third]],
  ['extends a run at its start', [second], first, [first, second]],
  ['starts a new run after a gap', [first], third, [third]],
  ['removes the first slot of a run', [first, second], first, [second]],
  ['ends a run before a later selected slot', [first, second, third], second, [first]],
])('toggleSlot %s', (_behavior, selectedSlots, slot, expected) => {
  expect(toggleSlot(selectedSlots, slot)).toEqual(expected)
})

test('findSelectedSlots returns the run that a time covers', () => {
  expect(findSelectedSlots(slots, { startsAt: second.startsAt, hourCount: 2 })).toEqual([
    second,
    third,
  ])
})

test('findSelectedSlots returns nothing when a slot of the run is taken', () => {
  expect(findSelectedSlots(slots, { startsAt: fourth.startsAt, hourCount: 2 })).toEqual([])
})
