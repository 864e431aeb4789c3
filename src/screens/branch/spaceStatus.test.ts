import type { SpaceTimeline } from '../../api/generated'
import { createSegment, createSpaceTimeline, getLocalTime } from '../../testing/factories/branches'
import { getBookingStatus, getSpaceStatus } from './spaceStatus'

const pool = createSpaceTimeline()
const gym = createSpaceTimeline({
  sectionCount: 1,
  segments: [
    createSegment('07:00', '08:00', 0, { isClosed: true }),
    createSegment('08:00', '10:00', 1),
    createSegment('10:00', '12:00', 0, { titles: ['Winter Basketball'] }),
    createSegment('12:00', '18:00', 1),
    createSegment('18:00', '20:00', 0),
  ],
})

function describeAt(space: SpaceTimeline, clockTime: string) {
  const now = Date.parse(getLocalTime(clockTime))
  const { tag, summary } = getSpaceStatus(space, now, 'America/Chicago')
  return [tag?.label, summary]
}

test.each([
  ['09:00', '6 of 6 lanes free', 'Until 10:30 AM'],
  ['11:00', '4 of 6 lanes free', 'Aqua Fit · All free from 11:15 AM to 8:00 PM'],
])('a pool at %s has %s', (clockTime, label, summary) => {
  expect(describeAt(pool, clockTime)).toEqual([label, summary])
})

test.each([
  ['07:00', 'Closed', 'Free from 8:00 AM'],
  ['09:00', 'Free until 10:00 AM', 'Next: Winter Basketball'],
  ['10:00', 'In use', 'Winter Basketball · Free from 12:00 PM'],
  ['19:00', 'In use', 'No more free time today'],
])('an undivided space at %s is "%s"', (clockTime, label, summary) => {
  expect(describeAt(gym, clockTime)).toEqual([label, summary])
})

test.each([
  ['Free from 12:00 PM to 6:00 PM, and other times', gym.segments],
  ['Free all day', [createSegment('07:00', '20:00', 1)]],
  ['No free time', [createSegment('07:00', '20:00', 0)]],
  ['Closed all day', [createSegment('07:00', '20:00', 0, { isClosed: true })]],
])('before opening, the summary is "%s"', (expected, segments) => {
  expect(describeAt({ ...gym, segments }, '05:00')).toEqual([undefined, expected])
})

test.each([
  ['09:00', { summary: 'Aqua Fit · 10:30 AM – 11:15 AM' }],
  ['11:00', { tag: { label: '4 of 6 lanes free' }, summary: 'Aqua Fit · Until 11:15 AM' }],
  ['19:00', { summary: 'Nothing more booked today' }],
])('without weekly hours, the status at %s describes only bookings', (clockTime, expected) => {
  const now = Date.parse(getLocalTime(clockTime))

  expect(getBookingStatus(pool, now, 'America/Chicago')).toEqual(expected)
})
