import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPerson } from '../../../api/generated'
import { EmptyState } from '../../../components'
import { PickupSheet } from '../pickup/PickupSheet'
import { HereRow } from './HereRow'
import { HistorySheet } from './HistorySheet'
import { PickedUpRow } from './PickedUpRow'
import { RosterList, type RosterTabProps } from './RosterList'
import { useOverduePersons } from './useOverduePersons'
import { usePersonsByPresence } from './usePersonsByPresence'
import { useSessionPhase } from './useSessionPhase'

export function HereTab(props: RosterTabProps) {
  const { t } = useTranslation('attendance')
  const { session } = props.roster
  const { lockReason } = useSessionPhase(session)
  const overduePersons = useOverduePersons(session)
  const presentPersons = usePersonsByPresence(session.id, 'here')
  const pickedUpPersons = usePersonsByPresence(session.id, 'pickedUp')
  const [pickupPerson, setPickupPerson] = useState<RosterPerson>()
  const [historyPerson, setHistoryPerson] = useState<RosterPerson>()

  function renderPerson(person: RosterPerson) {
    if (pickedUpPersons.includes(person)) {
      return (
        <PickedUpRow hasAvatar session={session} person={person} onOpenHistory={setHistoryPerson} />
      )
    }
    const canRelease = person.isMinor && session.isAssigned && !lockReason
    return (
      <HereRow
        session={session}
        person={person}
        isOverdue={overduePersons.includes(person)}
        onPickUp={canRelease ? () => setPickupPerson(person) : undefined}
      />
    )
  }

  return (
    <>
      <RosterList
        {...props}
        persons={[...presentPersons, ...pickedUpPersons]}
        renderPerson={renderPerson}
        getSectionTitle={(person) =>
          pickedUpPersons.includes(person) ? t('presence.pickedUp') : ''
        }
        empty={
          <EmptyState
            icon="account-clock-outline"
            title={t('here.empty.title')}
            message={t('here.empty.message')}
          />
        }
      />
      {pickupPerson && (
        <PickupSheet
          session={session}
          person={pickupPerson}
          onClose={() => setPickupPerson(undefined)}
        />
      )}
      {historyPerson && (
        <HistorySheet
          session={session}
          person={historyPerson}
          onClose={() => setHistoryPerson(undefined)}
        />
      )}
    </>
  )
}
