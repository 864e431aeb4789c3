import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CheckoutState } from '../../api/generated'
import { ConfirmationView, ListRow } from '../../components'
import { formatDateTime } from '../../formatting'
import { getOrderTitle } from '../orderItems'
import { PersonRows } from './review/PersonRows'

type Props = { checkout: CheckoutState; opensAt: string }

export function PlanConfirmation({ checkout, opensAt }: Props) {
  const { t } = useTranslation(['wizard', 'common'])
  const navigation = useNavigation()
  return (
    <ConfirmationView
      icon="calendar-check-outline"
      headline={t('plan.headline')}
      message={t('plan.message', { title: getOrderTitle(checkout) })}
      action={{ label: t('common:done'), onPress: navigation.goBack }}>
      <View>
        <ListRow
          flush
          icon="bell-outline"
          title={formatDateTime(opensAt, checkout.registration.branch.timezone)}
          subtitle={t('plan.reminder')}
        />
        <PersonRows isSummary checkout={checkout} />
      </View>
    </ConfirmationView>
  )
}
