import { useState } from 'react'

import { useGetBranchDayQuery, type BranchHours } from '../../api/generated'
import { findOpenPeriod } from '../../branches/openingStatus'
import { DayStrip, QueryView, ScrollContent, useNow } from '../../components'
import { addDays, getCalendarDate, type CalendarDate } from '../../formatting'
import { BranchSummary } from './BranchSummary'
import { DayAvailability } from './DayAvailability'
import { OtherBranches } from './OtherBranches'
import { TimelineSkeleton } from './TimelineSkeleton'

const MAX_DAYS_AHEAD = 180

type Props = { hours: BranchHours; firstSpaceId?: string; onRefresh: () => unknown }

export function BranchDetails({ hours, firstSpaceId, onRefresh }: Props) {
  const { branch } = hours
  const now = useNow(30_000)
  const today = getCalendarDate(now, branch.timezone)
  // After closing time, the screen starts on the next day with hours.
  const [requestedDate, setRequestedDate] = useState<CalendarDate>(() =>
    getCalendarDate(findOpenPeriod(hours, now)?.startsAt ?? now, branch.timezone),
  )
  // The screen can stay mounted past midnight.
  const date = requestedDate < today ? today : requestedDate
  const dayQuery = useGetBranchDayQuery({ id: branch.id, date })

  return (
    <ScrollContent onRefresh={() => Promise.all([onRefresh(), dayQuery.refetch()])}>
      <BranchSummary hours={hours} now={now} />
      <DayStrip
        selectedDate={date}
        minDate={today}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        onSelectDate={setRequestedDate}
      />
      <QueryView query={dayQuery} skeleton={<TimelineSkeleton />}>
        {(day) => (
          <DayAvailability
            branch={branch}
            date={date}
            day={day}
            now={now}
            firstSpaceId={firstSpaceId}
          />
        )}
      </QueryView>
      <OtherBranches branchId={branch.id} />
    </ScrollContent>
  )
}
