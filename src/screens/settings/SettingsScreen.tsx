import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetDeletionStatusQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Avatar, Header, ListRow, Screen, SectionHeader } from '../../components'
import { formatFullName } from '../../formatting'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { preferencesChanged } from '../../redux/preferences'
import { useNotificationPermission } from '../../redux/push'
import { HomeBranchRow } from './HomeBranchRow'
import { LanguageRow } from './LanguageRow'
import { PreferenceRow } from './PreferenceRow'
import { PrivacyPolicyRow } from './PrivacyPolicyRow'
import { SignOutRow } from './SignOutRow'

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'account'])
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const preferences = useAppSelector((state) => state.preferences)
  const isPermissionDenied = useNotificationPermission() === 'denied'
  const pendingDeletion = useGetDeletionStatusQuery().data?.pendingRequest
  const me = useMe()
  const person = me.householdMembers.find((member) => member.id === me.personId)
  return (
    <Screen scrollable header={<Header title={t('title')} />}>
      <ListRow
        leading={<Avatar name={me.firstName} colorIndex={person?.colorIndex} size={56} />}
        title={formatFullName(me)}
        titleVariant="heading"
        subtitle={me.email}
      />

      <SectionHeader title={t('sections.preferences')} />
      <HomeBranchRow />
      <ListRow
        chevron
        icon={isPermissionDenied ? 'bell-off-outline' : 'bell-outline'}
        title={t('notifications.title')}
        subtitle={t(isPermissionDenied ? 'permission.denied.title' : 'notifications.summary')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <LanguageRow />
      <PreferenceRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        options={[
          { value: 'system', label: t('matchPhone') },
          { value: 'light', label: t('appearance.light') },
          { value: 'dark', label: t('appearance.dark') },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
      />

      <SectionHeader title={t('sections.account')} />
      <ListRow
        chevron
        icon="account-circle-outline"
        title={t('account:title')}
        subtitle={t('account:summary')}
        onPress={() => navigation.navigate('Account')}
      />
      <PrivacyPolicyRow />
      <ListRow
        chevron
        icon="delete-outline"
        title={t(pendingDeletion ? 'deletion.title' : 'deletion.request')}
        tags={pendingDeletion ? [{ label: t('deletion.pendingTitle'), tone: 'warning' }] : []}
        onPress={() => navigation.navigate('DataDeletion')}
      />
      <SignOutRow />
    </Screen>
  )
}
