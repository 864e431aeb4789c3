import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RegistrationParticipant, RegistrationResponse } from '../../api/generated'
import { Avatar, Button, ListRow, SectionHeader } from '../../components'
import { formatFullName } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { spacing } from '../../theme'
import { TicketReturnSheet } from './TicketReturnSheet'
import { WithdrawalSheet } from './WithdrawalSheet'

type Props = { registration: RegistrationResponse }

export function ParticipantList({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [selection, setSelection] = useState<RegistrationParticipant | null>(null)
  const [returnedTicket, setReturnedTicket] = useState<{ ticketId: string; name: string }>()
  const { kind, participants, tickets, canCancel, canTransfer, canWithdraw } = registration
  // A withdrawn participant leaves the list before the sheet has received that result.
  const selectedParticipant = participants.find(({ id }) => id === selection?.id) ?? selection

  function renderAction(
    action: 'transfer' | 'ticketReturn' | 'withdraw',
    name: string,
    onPress: () => void,
  ) {
    return (
      <Button
        variant="link"
        label={t(`${action}.action`)}
        aria-label={t(`${action}.actionFor`, { name })}
        disabled={!isOnline}
        onPress={onPress}
      />
    )
  }

  function renderActions(participant: RegistrationParticipant) {
    const { id: personId, firstName: name, quantity } = participant
    const ticket = tickets.filter((item) => item.personId === personId).at(-1)
    return (
      <View style={styles.actions}>
        {canTransfer &&
          renderAction('transfer', name, () =>
            navigation.navigate('Transfer', { registrationId: registration.id, personId }),
          )}
        {canCancel &&
          quantity > 1 &&
          ticket &&
          renderAction('ticketReturn', name, () =>
            setReturnedTicket({ ticketId: ticket.id, name }),
          )}
        {canWithdraw && renderAction('withdraw', name, () => setSelection(participant))}
      </View>
    )
  }

  return (
    <>
      <SectionHeader title={t(`detail.${getHeadingKey(registration)}`)} />
      {participants.map((participant) => (
        <ListRow
          key={participant.id}
          leading={
            <Avatar name={participant.firstName} colorIndex={participant.colorIndex} size={24} />
          }
          title={formatFullName(participant)}
          subtitle={kind === 'event' ? t('ticketCount', { count: participant.quantity }) : null}
          trailing={renderActions(participant)}
        />
      ))}
      {selectedParticipant && (
        <WithdrawalSheet
          registration={registration}
          participant={selectedParticipant}
          onClose={() => setSelection(null)}
        />
      )}
      {returnedTicket && (
        <TicketReturnSheet
          {...returnedTicket}
          registration={registration}
          onClose={() => setReturnedTicket(undefined)}
        />
      )}
    </>
  )
}

function getHeadingKey({ kind, status, waitlistOutcome }: RegistrationResponse) {
  if (kind === 'rental') return 'renter'
  if (status === 'confirmed') return 'confirmedParticipants'
  if (status === 'waitlisted' && !waitlistOutcome) return 'waitlistedParticipants'
  return 'participants'
}

const styles = StyleSheet.create({
  actions: {
    maxWidth: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
})
