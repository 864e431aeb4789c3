import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  api,
  type RegistrationResponse,
  type TransferOption,
  type TransferResult,
} from '../../../api/generated'
import { PaymentSheet } from '../../../checkout/payments'
import {
  Button,
  Notice,
  ScreenFooter,
  WriteNotice,
  useOfflineReason,
  useSnackbar,
} from '../../../components'
import { formatCalendarDate, formatCurrency } from '../../../formatting'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'

// A successful transfer leaves no options to fetch, so only an error invalidates their tags.
api.enhanceEndpoints({
  addTagTypes: ['transferOptions'],
  endpoints: {
    getTransferOptions: { providesTags: ['transferOptions'] },
    transferParticipant: {
      invalidatesTags: (_result, error) => (error ? ['transferOptions'] : ['billing', 'catalog']),
    },
  },
})

type Props = {
  registration: RegistrationResponse
  personId: string
  name: string
  option: TransferOption | undefined
}

/** States what moving to `option` costs, and takes the card if there is a difference to pay. */
export function TransferFooter({ registration, personId, name, option }: Props) {
  const { t } = useTranslation(['registrations', 'requests'])
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [isPaying, setIsPaying] = useState(false)
  const { currency } = registration.branch
  const scope = `${registration.id}/${personId}`
  const subject = t('requests:subjects.transfer', { name })
  const write = useIdempotentWrite('transferParticipant', {
    scope,
    isOpen: !isPaying,
    onSuccess: openTarget,
  })

  function openTarget({ target }: TransferResult) {
    if (target?.status !== 'confirmed') return
    navigation.dispatch(StackActions.pop(2))
    navigation.navigate('RegistrationDetail', { registrationId: target.id })
    showSnackbar(t('transfer.success', { name, title: target.title }))
  }

  function buildArgs({ refId, differenceCents }: TransferOption, cardId?: string) {
    return {
      id: registration.id,
      transferCreate: { personId, refId, expectedDifferenceCents: differenceCents, cardId },
    }
  }

  function submitTransfer() {
    if (!option) return
    if (option.chargeCents > 0) setIsPaying(true)
    else write.send(buildArgs(option), subject)
  }

  function describeCost({
    chargeCents,
    refundCents,
    balanceCents,
    balanceDueDate,
  }: TransferOption): string {
    if (chargeCents > 0)
      return t('transfer.charge', { amount: formatCurrency(chargeCents, currency) })
    if (refundCents > 0)
      return t('transfer.refund', { amount: formatCurrency(refundCents, currency) })
    if (balanceCents === 0) return t('transfer.nothingDue')
    return t('transfer.balance', {
      amount: formatCurrency(balanceCents, currency),
      date: formatCalendarDate(balanceDueDate, 'short'),
    })
  }

  return (
    <ScreenFooter>
      {option && <Notice icon="cash" message={describeCost(option)} />}
      {!isPaying && <WriteNotice write={write} />}
      <Button
        label={t('transfer.confirm', { name })}
        loading={write.isLocked}
        disabledReason={offlineReason ?? (option ? undefined : t('transfer.choose'))}
        onPress={submitTransfer}
      />
      {isPaying && option && (
        <PaymentSheet
          title={t('transfer.confirm', { name })}
          subtitle={option.title}
          amountCents={option.chargeCents}
          currency={currency}
          request={{
            endpointName: 'transferParticipant',
            scope,
            subject,
            buildArgs: (cardId) => buildArgs(option, cardId),
            getPayment(result) {
              openTarget(result)
              return result.payment
            },
          }}
          onClose={() => setIsPaying(false)}
        />
      )}
    </ScreenFooter>
  )
}
