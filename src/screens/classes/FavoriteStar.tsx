import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '../../components'

type Props = { size: number }

export function FavoriteStar({ size }: Props) {
  const { t } = useTranslation('classes')
  return (
    <View accessible role="img" aria-label={t('favorites.favorite')}>
      <Icon name="star" size={size} color="link" />
    </View>
  )
}
