import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { EmptyState, ScrollContent } from '../../components'

/** Replaces the form of a record that was deleted, which saving would otherwise create again. */
export function RemovedRecord() {
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  return (
    <ScrollContent>
      <EmptyState
        icon="trash-can-outline"
        title={t('removedRecord.title')}
        message={t('removedRecord.message')}
        action={{ label: t('removedRecord.action'), onPress: navigation.goBack }}
      />
    </ScrollContent>
  )
}
