import { useMe } from '../../../api/MeContext'
import { useAppSelector } from '../../../redux/hooks'
import type { RootState } from '../../../redux/store'

/** Returns the zone of the branch that gets the report: its session's, or else the user's. */
export function useReportTimeZone(): string {
  const { staffBranch, homeBranch } = useMe()
  const session = useAppSelector(selectDraftSession)
  return (session ?? staffBranch ?? homeBranch).timezone
}

function selectDraftSession({ encrypted: { incidentDraft, rosters } }: RootState) {
  return rosters.sessionList?.sessions.find(({ id }) => id === incidentDraft?.values.sessionId)
}
