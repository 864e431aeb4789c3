import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CheckoutState } from '../../api/generated'
import { ConfirmationView, ListRow } from '../../components'
import { formatCurrency, formatDateTime, formatList, joinDetails } from '../../formatting'
import { useOpenTab } from '../../navigation/useOpenTab'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { getOrderId, getOrderTitle, listOrderItems } from '../orderItems'
import { describeUnpaidItems, formatInstallments } from './review/orderText'
import { PersonRows } from './review/PersonRows'

type Props = { checkout: CheckoutState }

/** The result of a confirmed or waitlisted order. */
export function CheckoutConfirmation({ checkout }: Props) {
  const { t } = useTranslation(['wizard', 'offerings', 'payment', 'common'])
  const navigation = useNavigation()
  const openTab = useOpenTab()
  // A step can unmount before it receives its write's outcome. Receiving the outcome here
  // prevents WriteOutcomeSheets from reporting it a second time.
  const scope = getOrderId(checkout)
  useIdempotentWrite('completeCheckout', { scope })
  useIdempotentWrite('updateOrder', { scope })
  useIdempotentWrite('updateParticipants', { scope })
  const { participants, deposit, paymentMode } = checkout
  const registrations = listOrderItems(checkout).map((item) => item.registration)
  const [registration] = registrations
  const { id, branch, whatToBring } = registration
  const title = getOrderTitle(checkout)
  const paidCents = registrations.reduce((sum, item) => sum + item.paidCents, 0)
  const balanceCents = registrations.reduce((sum, item) => sum + item.balanceCents, 0)
  const hasSeveralItems = registrations.length > 1
  const names = formatList(participants.map(({ firstName }) => firstName))

  function replaceWizard(screenName: 'RegistrationDetail' | 'Tickets') {
    navigation.dispatch(StackActions.popTo(screenName, { registrationId: id }))
  }

  const doneAction = { label: t('common:done'), onPress: navigation.goBack }
  const detailAction = hasSeveralItems
    ? {
        label: t('confirmation.viewAll'),
        onPress: () => openTab('Schedule', { segment: 'registrations' }),
      }
    : {
        label: t('confirmation.view'),
        onPress: () => replaceWizard('RegistrationDetail'),
      }

  if (registration.status === 'waitlisted') {
    return (
      <ConfirmationView
        icon="bell-outline"
        headline={
          hasSeveralItems
            ? t('confirmation.waitlistsHeadline')
            : t('confirmation.waitlistHeadline', { position: registration.waitlistPosition })
        }
        message={t('confirmation.waitlistMessage', { names, title })}
        action={doneAction}
        secondaryAction={detailAction}
      />
    )
  }

  const result =
    registration.kind === 'event'
      ? {
          headline: t('event.headline'),
          message: t('event.message', { count: registration.tickets.length, title }),
          action: {
            label: t('offerings:actions.showTickets'),
            onPress: () => replaceWizard('Tickets'),
          },
        }
      : {
          headline: t('program.headline'),
          message: t('program.message', { count: participants.length, names, title }),
          action: detailAction,
        }

  return (
    <ConfirmationView {...result} secondaryAction={doneAction}>
      <View>
        {hasSeveralItems ? (
          <PersonRows isSummary checkout={checkout} />
        ) : (
          <ListRow
            flush
            icon="calendar-blank-outline"
            title={formatDateTime(registration.startsAt, branch.timezone)}
            subtitle={joinDetails(registration.meetings[0]?.room, branch.name)}
          />
        )}
        {describeUnpaidItems(checkout).map((note) => (
          <ListRow key={note} flush icon="bell-outline" titleVariant="body" title={note} />
        ))}
        {whatToBring ? (
          <ListRow
            flush
            icon="bag-personal-outline"
            title={t('confirmation.bring')}
            subtitle={whatToBring}
          />
        ) : null}
        {paidCents > 0 && (
          <ListRow
            flush
            icon="credit-card-check-outline"
            title={t('confirmation.paid', { amount: formatCurrency(paidCents, branch.currency) })}
            subtitle={t('confirmation.receipt')}
          />
        )}
        {balanceCents > 0 && (
          <ListRow
            flush
            icon="cash-register"
            title={t('confirmation.due', { amount: formatCurrency(balanceCents, branch.currency) })}
            subtitle={
              deposit && paymentMode === 'card'
                ? formatInstallments(deposit, branch.currency)
                : t('payment:payAtDesk')
            }
          />
        )}
      </View>
    </ConfirmationView>
  )
}
