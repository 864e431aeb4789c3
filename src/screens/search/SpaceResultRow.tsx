import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Category, SpaceMatch, SpaceType } from '../../api/generated'
import { ArtworkThumbnail } from '../../assets/artwork/ArtworkThumbnail'
import { ListRow } from '../../components'
import { formatCurrency, joinDetails } from '../../formatting'

type Props = { space: SpaceMatch }

const CATEGORY_BY_TYPE: Record<SpaceType, Category> = {
  gym: 'sports',
  court: 'sports',
  pool: 'aquatics',
  room: 'community',
}

/** Opens the branch screen with this space first. */
export function SpaceResultRow({ space }: Props) {
  const { t } = useTranslation('search')
  const navigation = useNavigation()
  const { id, name, type, branch, hourlyCents } = space
  const detail =
    hourlyCents === null
      ? t('availability')
      : t('hourlyPrice', { price: formatCurrency(hourlyCents, branch.currency) })
  return (
    <ListRow
      chevron
      title={name}
      titleVariant="heading"
      subtitle={joinDetails(branch.name, detail)}
      leading={<ArtworkThumbnail category={CATEGORY_BY_TYPE[type]} height={46} />}
      onPress={() => navigation.navigate('Branch', { branchId: branch.id, spaceId: id })}
    />
  )
}
