import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { useBranchUpdates } from '../../api/storedQueries'
import {
  BranchUpdateRow,
  EmptyState,
  Header,
  QueryList,
  Screen,
  SectionHeader,
} from '../../components'
import { useBrowseAction } from '../../navigation/useBrowseAction'

export function BranchUpdatesScreen() {
  const { t } = useTranslation('updates')
  const navigation = useNavigation()
  const browseAction = useBrowseAction(t('feed.browse'))
  const branch = useMe().homeBranch.name
  const query = useBranchUpdates()
  return (
    <Screen header={<Header title={t('feed.title')} />}>
      <QueryList
        query={query}
        getItems={(updates) => updates}
        getKey={(update) => update.id}
        header={
          <SectionHeader
            large
            title={t('feed.heading', { branch })}
            action={{
              label: t('feed.contact'),
              onPress: () => navigation.navigate('ContactBranch'),
            }}
          />
        }
        renderItem={(update) => (
          <BranchUpdateRow
            update={update}
            onPress={() => navigation.navigate('BranchUpdate', { updateId: update.id })}
          />
        )}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            message={t('feed.empty', { branch })}
            action={browseAction}
          />
        }
      />
    </Screen>
  )
}
