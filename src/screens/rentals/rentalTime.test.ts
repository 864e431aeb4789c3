import { createRentalDay } from '../../testing/factories/rentals'
import { findSelectedSlots, toggleSlot } from './rentalTime'

const { slots } = createRentalDay('2027-01-16')
const [first, second, third, fourth] = slots

test.each([
  ['starts a run', [], second, [second]],
  ['extends a run at its end', [second], third, [second, third]],
  ['extends a run at its start', [second], first, [first, second]],
  ['selects the range up to a later slot', [first], third, [first, second, third]],
  ['selects the range from an earlier slot', [third], first, [first, second, third]],
  ['removes the first slot of a run', [first, second], first, [second]],
  ['ends a run before a later selected slot', [first, second, third], second, [first]],
])('toggleSlot %s', (_behavior, selectedSlots, slot, expected) => {
  expect(toggleSlot(slots, selectedSlots, slot)).toEqual(expected)
})

test.each([
  ['a taken hour', [first, { ...second, isFree: false }, third]],
  ['a break in the hours', [first, third]],
])('toggleSlot starts a new run after %s', (_obstacle, daySlots) => {
  expect(toggleSlot(daySlots, [first], third)).toEqual([third])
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
