import moment from 'moment'

import type { Meeting, MeetingPattern } from '../../api/generated'
import { getCalendarDate, getClockTime } from '../../formatting'

type Period = Pick<Meeting, 'startsAt' | 'endsAt'>

/** Groups `meetings` by their local times, the most frequent first, like a program's patterns. */
export function getMeetingPatterns(meetings: Period[], timeZone: string): MeetingPattern[] {
  const groups = new Map<string, MeetingPattern>()
  for (const { startsAt, endsAt } of meetings) {
    const startDate = moment.utc(getCalendarDate(startsAt, timeZone))
    const times = {
      startTime: getClockTime(startsAt, timeZone),
      endTime: getClockTime(endsAt, timeZone),
      endDayOffset: moment.utc(getCalendarDate(endsAt, timeZone)).diff(startDate, 'days'),
    }
    const key = JSON.stringify(times)
    const group = groups.get(key) ?? { ...times, weekdays: [] }
    group.weekdays.push(startDate.isoWeekday())
    groups.set(key, group)
  }
  // Until the last step, `weekdays` has one item for each meeting.
  return [...groups.values()]
    .sort(
      (first, second) =>
        second.weekdays.length - first.weekdays.length ||
        first.startTime.localeCompare(second.startTime),
    )
    .map((group) => ({ ...group, weekdays: [...new Set(group.weekdays)].sort() }))
}
