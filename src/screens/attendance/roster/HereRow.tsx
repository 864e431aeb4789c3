import { useTranslation } from 'react-i18next'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { Button, CallButton } from '../../../components'
import { formatFullName, formatTime } from '../../../formatting'
import { useFirstContact } from '../pickup/useFirstContact'
import { PersonRow } from './PersonRow'
import { usePersonAttendance } from './usePersonAttendance'

type Props = {
  session: SessionResponse
  person: RosterPerson
  isOverdue: boolean
  /** Unset when the person cannot be released. */
  onPickUp?: () => void
}

export function HereRow({ session, person, isOverdue, onPickUp }: Props) {
  const { t } = useTranslation('attendance')
  const { isQueued, markedAt } = usePersonAttendance(session.id, person.id)
  const contact = useFirstContact(session.id, person.id)
  return (
    <PersonRow
      hasAvatar={!isOverdue}
      sessionId={session.id}
      person={person}
      status={markedAt && t('here.since', { time: formatTime(markedAt, session.timezone) })}
      alert={isOverdue ? t('here.overdue') : undefined}
      isQueued={isQueued}>
      {isOverdue && <CallButton {...contact} />}
      {onPickUp && (
        <Button
          small
          variant="outline"
          label={t('here.pickUp')}
          aria-label={`${t('here.pickUp')}: ${formatFullName(person)}`}
          onPress={onPickUp}
        />
      )}
    </PersonRow>
  )
}
