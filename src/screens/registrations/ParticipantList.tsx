import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { Avatar, ListRow, SectionHeader } from '../../components'
import { formatFullName } from '../../formatting'

type Props = { registration: RegistrationResponse }

export function ParticipantList({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const { kind, participants } = registration
  return (
    <>
      <SectionHeader title={t(kind === 'rental' ? 'detail.renter' : 'detail.participants')} />
      {participants.map((participant) => (
        <ListRow
          key={participant.id}
          leading={
            <Avatar name={participant.firstName} colorIndex={participant.colorIndex} size={32} />
          }
          title={formatFullName(participant)}
          subtitle={kind === 'event' ? t('ticketCount', { count: participant.quantity }) : null}
        />
      ))}
    </>
  )
}
