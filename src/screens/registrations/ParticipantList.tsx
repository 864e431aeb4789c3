import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { Avatar, Button, ListRow, SectionHeader } from '../../components'
import { formatFullName } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { WithdrawalSheet } from './WithdrawalSheet'

type Props = { registration: RegistrationResponse }

export function ParticipantList({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const isOnline = useIsOnline()
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const { kind, participants, canWithdraw } = registration
  const selectedParticipant = participants.find(({ id }) => id === selectedId)
  return (
    <>
      <SectionHeader title={t(kind === 'rental' ? 'detail.renter' : 'detail.participants')} />
      {participants.map((participant) => (
        <ListRow
          key={participant.id}
          leading={
            <Avatar name={participant.firstName} colorIndex={participant.colorIndex} size={24} />
          }
          title={formatFullName(participant)}
          subtitle={kind === 'event' ? t('ticketCount', { count: participant.quantity }) : null}
          trailing={
            canWithdraw && (
              <Button
                variant="link"
                label={t('withdraw.action')}
                aria-label={t('withdraw.actionFor', { name: participant.firstName })}
                disabled={!isOnline}
                onPress={() => setSelectedId(participant.id)}
              />
            )
          }
        />
      ))}
      {selectedParticipant && (
        <WithdrawalSheet
          registration={registration}
          participant={selectedParticipant}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  )
}
