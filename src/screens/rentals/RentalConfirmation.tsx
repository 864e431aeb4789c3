import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ConfirmationView } from '../../components'
import { ChargeNote } from './ChargeNote'
import { RentalTimeRow } from './RentalTimeRow'

type Props = { registration: RegistrationResponse }

export function RentalConfirmation({ registration }: Props) {
  const { t } = useTranslation(['rentals', 'common'])
  const navigation = useNavigation()
  const { title, branch, startsAt, endsAt } = registration

  function closeRentalScreens() {
    navigation.dispatch(StackActions.popToTop())
  }

  function openRegistration() {
    closeRentalScreens()
    navigation.navigate('RegistrationDetail', { registrationId: registration.id })
  }

  return (
    <ConfirmationView
      icon="send-check-outline"
      headline={t('confirmation.headline')}
      message={t('confirmation.message', { branch: branch.name })}
      action={{ label: t('confirmation.view'), onPress: openRegistration }}
      secondaryAction={{ label: t('common:done'), onPress: closeRentalScreens }}>
      <RentalTimeRow flush title={title} branch={branch} startsAt={startsAt} endsAt={endsAt} />
      {registration.totalCents > 0 && <ChargeNote />}
    </ConfirmationView>
  )
}
