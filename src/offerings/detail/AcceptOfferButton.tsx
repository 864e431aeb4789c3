import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { OfferingRegistration } from '../../api/generated'
import { Button, useOfflineReason } from '../../components'

type Props = { registration: Pick<OfferingRegistration, 'id' | 'offeredSpotCount'> }

/** Accepts a full offer with one press. A partial offer first asks who takes its spots. */
export function AcceptOfferButton({ registration: { id, offeredSpotCount } }: Props) {
  const { t } = useTranslation('offerings')
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const acceptsOffer = !offeredSpotCount
  return (
    <Button
      label={t(acceptsOffer ? 'actions.acceptOffer' : 'actions.chooseForOffer')}
      disabledReason={offlineReason}
      onPress={() => navigation.navigate('Checkout', { registrationId: id, acceptsOffer })}
    />
  )
}
