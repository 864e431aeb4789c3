import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../components'

type Props = { unreadCount: number }

export function NotificationsButton({ unreadCount }: Props) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('unreadNotifications', { unreadCount }) : t('notifications')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  )
}
