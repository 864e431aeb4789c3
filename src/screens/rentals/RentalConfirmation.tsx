import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ConfirmationView, Notice } from '../../components'
import { formatCurrency } from '../../formatting'
import { ChargeNote } from './ChargeNote'
import { RentalTimeRow } from './RentalTimeRow'

type Props = { registration: RegistrationResponse }

export function RentalConfirmation({ registration }: Props) {
  const { t } = useTranslation(['rentals', 'common'])
  const navigation = useNavigation()
  const { title, branch, startsAt, endsAt, rental, paidCents } = registration
  const isApproved = registration.status === 'approved'
  const keyPrefix = isApproved ? 'instant.confirmation' : 'confirmation'
  const unpaidCents = (rental?.dueOnApprovalCents ?? 0) - paidCents

  function closeRentalScreens() {
    navigation.dispatch(StackActions.popToTop())
  }

  function openRegistration() {
    closeRentalScreens()
    navigation.navigate('RegistrationDetail', { registrationId: registration.id })
  }

  return (
    <ConfirmationView
      icon={isApproved ? 'check' : 'send-check-outline'}
      headline={t(`${keyPrefix}.headline`)}
      message={t(`${keyPrefix}.message`, { branch: branch.name })}
      action={{ label: t(`${keyPrefix}.view`), onPress: openRegistration }}
      secondaryAction={{ label: t('common:done'), onPress: closeRentalScreens }}>
      <RentalTimeRow flush title={title} branch={branch} startsAt={startsAt} endsAt={endsAt} />
      {!isApproved && registration.totalCents > 0 && <ChargeNote isInstant={false} />}
      {isApproved && unpaidCents > 0 && (
        <Notice
          tone="warning"
          message={t('instant.unpaid', { amount: formatCurrency(unpaidCents, branch.currency) })}
        />
      )}
    </ConfirmationView>
  )
}
