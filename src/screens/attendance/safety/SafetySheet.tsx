import { useTranslation } from 'react-i18next'

import { DetailSkeleton, EmptyState, QueryView, ScrollContent } from '../../../components'
import type { StoredRoster } from '../../../redux/attendance/rosters'
import { PickupFooter } from '../pickup/PickupFooter'
import { SheetContent } from './SheetContent'
import { useSafetySheets } from './useSafetySheets'

type Props = { roster: StoredRoster; personId: string }

export function SafetySheet({ roster, personId }: Props) {
  const { t } = useTranslation('attendance')
  const { session, persons } = roster
  const { access, query } = useSafetySheets(roster)
  const person = persons.find(({ id }) => id === personId)
  const sheet = query.currentData?.find((candidate) => candidate.personId === personId)

  function renderUnavailable(message: string) {
    return (
      <EmptyState icon="shield-lock-outline" title={t('safety.unavailable')} message={message} />
    )
  }

  function renderSheet() {
    if (!person || !sheet) return renderUnavailable(t('safety.notOnRoster'))
    const hasPickups = person.isMinor || sheet.pickupAdults.length > 0 || sheet.hasPickupAlert
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <SheetContent
            session={session}
            person={person}
            sheet={sheet}
            fetchedAt={query.fulfilledTimeStamp ?? 0}
          />
        </ScrollContent>
        {hasPickups && <PickupFooter session={session} person={person} />}
      </>
    )
  }

  if (access !== 'open') return renderUnavailable(t(`safety.${access}`))
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {renderSheet}
    </QueryView>
  )
}
