import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useListBranchesQuery } from '../../api/generated'
import { WeeklyHoursRow } from '../../branches/WeeklyHoursRow'
import {
  BottomSheet,
  EmptyState,
  ListRow,
  QueryView,
  SectionHeader,
  useExternalApps,
} from '../../components'

type Props = { onClose: () => void }

export function BranchesSheet({ onClose }: Props) {
  const { t } = useTranslation('welcome')
  const { callPhone, openMap } = useExternalApps()
  const query = useListBranchesQuery()
  return (
    <BottomSheet
      visible
      title={t('branches.title')}
      subtitle={t('branches.subtitle')}
      onClose={onClose}>
      <QueryView
        query={query}
        isEmpty={(branches) => branches.length === 0}
        empty={<EmptyState icon="map-marker-outline" message={t('branches.empty')} />}>
        {(branches) =>
          branches.map(({ id, name, phone, address, ...branch }) => (
            <View key={id}>
              <SectionHeader large title={name} />
              <ListRow
                chevron
                icon="phone-outline"
                title={phone}
                onPress={() => callPhone(phone)}
              />
              <ListRow
                chevron
                icon="map-marker-outline"
                title={address}
                onPress={() => openMap(address)}
              />
              <WeeklyHoursRow branch={branch} />
            </View>
          ))
        }
      </QueryView>
    </BottomSheet>
  )
}
