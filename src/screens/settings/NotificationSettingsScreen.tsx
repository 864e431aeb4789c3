import { useTranslation } from 'react-i18next'

import { useListNotificationPreferencesQuery } from '../../api/generated'
import { Header, ListSkeleton, QueryView, Screen, SectionHeader, SwitchRow } from '../../components'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { preferencesChanged } from '../../redux/preferences'
import { CategorySwitches } from './CategorySwitches'
import { PermissionNotice } from './PermissionNotice'

export function NotificationSettingsScreen() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const areRemindersEnabled = useAppSelector((state) => state.preferences.areRemindersEnabled)
  const query = useListNotificationPreferencesQuery()
  return (
    <Screen
      scrollable
      header={<Header title={t('notifications.title')} />}
      offlineMessage={t('notifications.offline')}
      onRefresh={query.refetch}>
      <PermissionNotice />
      <SectionHeader title={t('notifications.channels.alert')} />
      <SwitchRow
        label={t('notifications.reminders.label')}
        description={t('notifications.reminders.description')}
        value={areRemindersEnabled}
        onChange={(value) => dispatch(preferencesChanged({ areRemindersEnabled: value }))}
      />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(preferences) => (
          <>
            <CategorySwitches channel="alert" preferences={preferences} />
            <SectionHeader title={t('notifications.channels.mail')} />
            <CategorySwitches channel="mail" preferences={preferences} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
