import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ClassSpotsResponse, NamedPerson, SessionResponse } from '../../../api/generated'
import { Button, ListRow, SectionHeader, useOfflineReason } from '../../../components'
import { formatFullName } from '../../../formatting'
import { useSessionPhase } from '../roster/useSessionPhase'
import { AdmissionSheet } from './AdmissionSheet'
import { WalkInSheet } from './WalkInSheet'

type Props = { session: SessionResponse; spots: ClassSpotsResponse }

/** The waitlist and the walk-in search of a class. */
export function ClassSpotsSection({ session, spots: { freeSpotCount, waitlist } }: Props) {
  const { t } = useTranslation(['attendance', 'common'])
  const offlineReason = useOfflineReason()
  const { lockReason } = useSessionPhase(session)
  const [isSearching, setIsSearching] = useState(false)
  const [selectedPerson, setSelectedPerson] = useState<NamedPerson>()
  const disabledReason = lockReason ? t(`roster.${lockReason}`) : offlineReason
  const availability =
    freeSpotCount > 0 ? t('common:spots.left', { count: freeSpotCount }) : t('common:spots.full')

  function selectWalkIn(person: NamedPerson) {
    setIsSearching(false)
    setSelectedPerson(person)
  }

  return (
    <>
      {waitlist.length > 0 && <SectionHeader title={t('waitlist.title')} />}
      {waitlist.map((person, index) => (
        <ListRow
          key={person.id}
          title={formatFullName(person)}
          subtitle={t('waitlist.position', { position: index + 1 })}
          trailing={
            <Button
              small
              variant="outline"
              label={t('waitlist.admit')}
              aria-label={`${t('waitlist.admit')}: ${formatFullName(person)}`}
              disabled={Boolean(disabledReason)}
              onPress={() => setSelectedPerson(person)}
            />
          }
        />
      ))}
      <ListRow
        chevron
        icon="account-plus-outline"
        title={t('walkIn.title')}
        subtitle={disabledReason ?? availability}
        disabled={Boolean(disabledReason)}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <WalkInSheet
          session={session}
          onSelect={selectWalkIn}
          onClose={() => setIsSearching(false)}
        />
      )}
      {selectedPerson && (
        <AdmissionSheet
          session={session}
          person={selectedPerson}
          isFull={freeSpotCount === 0}
          onClose={() => setSelectedPerson(undefined)}
        />
      )}
    </>
  )
}
