import { useTranslation } from 'react-i18next'

import { useListNotificationPreferencesQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Header, ListSkeleton, QueryView, Screen, SectionHeader, SwitchRow } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { accountPreferencesChanged } from '../../redux/preferences'
import { useAccountPreferences } from '../../redux/useAccountPreferences'
import { CategorySwitches } from './CategorySwitches'
import { ExactAlarmNotice } from './ExactAlarmNotice'
import { PermissionNotice } from './PermissionNotice'

export function NotificationSettingsScreen() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const userId = useMe().id
  const { areRemindersEnabled } = useAccountPreferences()
  const query = useListNotificationPreferencesQuery()
  return (
    <Screen
      scrollable
      header={<Header title={t('notifications.title')} />}
      offlineMessage={t('notifications.offline')}
      onRefresh={query.refetch}>
      <PermissionNotice />
      {areRemindersEnabled && <ExactAlarmNotice />}
      <SectionHeader title={t('notifications.channels.alert')} />
      <SwitchRow
        label={t('notifications.reminders.label')}
        description={t('notifications.reminders.description')}
        value={areRemindersEnabled}
        onChange={(value) =>
          dispatch(accountPreferencesChanged({ userId, areRemindersEnabled: value }))
        }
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
