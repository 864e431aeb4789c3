import type { ClassSession } from '../../api/generated'
import { formatDateTime, joinDetails } from '../../formatting'

/** The subtitle of a sheet: the title, and below it "Tue, Jan 12 · 12:00 PM · Riverside". */
export function describeClassDate({
  title,
  startsAt,
  branch,
}: Pick<ClassSession, 'title' | 'startsAt' | 'branch'>): string {
  return `${title}\n${joinDetails(formatDateTime(startsAt, branch.timezone), branch.name)}`
}
