import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { Notice } from '../../components'

type Props = { style?: StyleProp<ViewStyle> }

export function PayAtDeskNotice({ style }: Props) {
  const { t } = useTranslation('payment')
  return <Notice icon="cash-register" message={t('payAtDesk')} style={style} />
}
