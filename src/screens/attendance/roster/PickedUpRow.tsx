import { useTranslation } from 'react-i18next'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { Button } from '../../../components'
import { formatFullName, formatTime, joinDetails } from '../../../formatting'
import { PersonRow } from './PersonRow'
import { usePersonAttendance } from './usePersonAttendance'

type Props = {
  session: SessionResponse
  person: RosterPerson
  hasAvatar?: boolean
  onOpenHistory: (person: RosterPerson) => void
}

export function PickedUpRow({ session, person, hasAvatar, onOpenHistory }: Props) {
  const { t } = useTranslation('attendance')
  const { isQueued, isPickupFlagged, pickedUpAt, pickupAdultName } = usePersonAttendance(
    session.id,
    person.id,
  )
  return (
    <PersonRow
      sessionId={session.id}
      person={person}
      status={joinDetails(
        t('pickup.pickedUpBy', { name: pickupAdultName }),
        pickedUpAt && formatTime(pickedUpAt, session.timezone),
      )}
      alert={isPickupFlagged ? t('pickup.flagged') : undefined}
      isQueued={isQueued}
      hasAvatar={hasAvatar}>
      <Button
        variant="link"
        label={t('history.open')}
        aria-label={`${t('history.open')}: ${formatFullName(person)}`}
        onPress={() => onOpenHistory(person)}
      />
    </PersonRow>
  )
}
