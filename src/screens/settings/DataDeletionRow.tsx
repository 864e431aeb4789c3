import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetDeletionStatusQuery } from '../../api/generated'
import { ListRow } from '../../components'

export function DataDeletionRow() {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const pendingRequest = useGetDeletionStatusQuery().data?.pendingRequest
  return (
    <ListRow
      chevron
      icon="delete-outline"
      title={t(pendingRequest ? 'deletion.title' : 'deletion.request')}
      tags={pendingRequest ? [{ label: t('deletion.pendingTitle'), tone: 'warning' }] : []}
      onPress={() => navigation.navigate('DataDeletion')}
    />
  )
}
