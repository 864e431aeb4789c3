import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RegistrationParticipant, RegistrationResponse } from '../../api/generated'
import { Avatar, Button, ListRow, SectionHeader } from '../../components'
import { formatFullName } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { WithdrawalSheet } from './WithdrawalSheet'

type Props = { registration: RegistrationResponse }

export function ParticipantList({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const isOnline = useIsOnline()
  const [selection, setSelection] = useState<RegistrationParticipant | null>(null)
  const { kind, participants, canWithdraw } = registration
  // A withdrawn participant leaves the list before the sheet has received that result.
  const selectedParticipant = participants.find(({ id }) => id === selection?.id) ?? selection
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
                onPress={() => setSelection(participant)}
              />
            )
          }
        />
      ))}
      {selectedParticipant && (
        <WithdrawalSheet
          registration={registration}
          participant={selectedParticipant}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  )
}
