import type { ScheduleItem } from '../../api/generated'

/** Groups the items of each occurrence, which a class has one of for every person. */
export function groupByOccurrence(items: readonly ScheduleItem[]): ScheduleItem[][] {
  const groups = new Map<string, ScheduleItem[]>()
  for (const item of items) {
    groups.set(item.sessionId, [...(groups.get(item.sessionId) ?? []), item])
  }
  return [...groups.values()]
}
