import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Notice, useNow } from '../../components'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'

export function UrgentUpdateNotices() {
  const { t } = useTranslation('updates')
  const navigation = useNavigation()
  const now = useNow(60_000)
  const { data: updates = [] } = useSyncedPart('urgentUpdates')
  // The offline cache can hold an update that is no longer urgent.
  return updates
    .filter(({ urgentUntil }) => Date.parse(urgentUntil) > now)
    .map(({ id, title, summary }) => (
      <Notice
        key={id}
        tone="warning"
        icon="bullhorn-outline"
        title={title}
        message={summary}
        action={{
          label: t('closure.details'),
          onPress: () => navigation.navigate('BranchUpdate', { updateId: id }),
        }}
      />
    ))
}
