import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RegistrationResponse } from '../../api/generated'
import { ConfirmationView, ListRow } from '../../components'
import { formatCurrency, formatDateTime, formatList, joinDetails } from '../../formatting'

type Props = { registration: RegistrationResponse }

/** The result of a confirmed or waitlisted registration. */
export function CheckoutConfirmation({ registration }: Props) {
  const { t } = useTranslation(['wizard', 'offerings', 'payment', 'common'])
  const navigation = useNavigation()
  const { id, title, branch, participants, paidCents, balanceCents, whatToBring } = registration
  const names = formatList(participants.map(({ firstName }) => firstName))

  function replaceWizard(screenName: 'RegistrationDetail' | 'Tickets') {
    navigation.dispatch(StackActions.popTo(screenName, { registrationId: id }))
  }

  const doneAction = { label: t('common:done'), onPress: navigation.goBack }
  const detailAction = {
    label: t('confirmation.view'),
    onPress: () => replaceWizard('RegistrationDetail'),
  }

  if (registration.status === 'waitlisted') {
    return (
      <ConfirmationView
        icon="bell-outline"
        headline={t('confirmation.waitlistHeadline', { position: registration.waitlistPosition })}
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
        <ListRow
          flush
          icon="calendar-blank-outline"
          title={formatDateTime(registration.startsAt, branch.timezone)}
          subtitle={joinDetails(registration.meetings[0]?.room, branch.name)}
        />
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
            subtitle={t('payment:payAtDesk')}
          />
        )}
      </View>
    </ConfirmationView>
  )
}
