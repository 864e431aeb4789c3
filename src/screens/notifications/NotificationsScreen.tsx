import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useMarkNotificationReadMutation, type NotificationResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useNotificationPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import { EmptyState, Header, IconButton, ListSkeleton, QueryList, Screen } from '../../components'
import { formatRelativeDay } from '../../formatting'
import { useBrowseAction } from '../../navigation/useBrowseAction'
import { useOpenTarget } from '../../navigation/useOpenTarget'
import { NotificationRow } from './NotificationRow'
import { UnreadSummary } from './UnreadSummary'

export function NotificationsScreen() {
  const { t } = useTranslation('notifications')
  const navigation = useNavigation()
  const browseAction = useBrowseAction(t('browse'))
  const openTarget = useOpenTarget()
  const timeZone = useMe().homeBranch.timezone
  const query = useInfiniteList(useNotificationPagesInfiniteQuery({}))
  const [markRead] = useMarkNotificationReadMutation()

  function openNotification({ id, readAt, target }: NotificationResponse) {
    if (readAt === null) markRead({ id })
    openTarget(target)
  }

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          trailing={
            <IconButton
              icon="cog-outline"
              label={t('settings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }>
      <QueryList
        query={query}
        getItems={(notifications) => notifications}
        getKey={(notification) => notification.id}
        getSectionTitle={(notification) => formatRelativeDay(notification.createdAt, timeZone)}
        header={query.data && <UnreadSummary />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            timeZone={timeZone}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={<EmptyState icon="bell-outline" message={t('empty')} action={browseAction} />}
      />
    </Screen>
  )
}
