import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Notice } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useAppDispatch } from '../../redux/hooks'
import { requestPermission, useNotificationPermission } from '../../redux/push'
import { spacing } from '../../theme'

/** Explains a missing notification permission and offers the way to grant it. */
export function PermissionNotice() {
  const { t } = useTranslation('settings')
  const dispatch = useAppDispatch()
  const { links } = usePlatformServices()
  const status = useNotificationPermission()
  if (status === null || status === 'granted') return null

  // After a denial, the system does not show its prompt again.
  const onPress = status === 'denied' ? links.openAppSettings : () => dispatch(requestPermission())
  return (
    <Notice
      icon="bell-off-outline"
      tone={status === 'denied' ? 'warning' : 'neutral'}
      title={t(`permission.${status}.title`)}
      message={t(`permission.${status}.message`)}
      action={{ label: t(`permission.${status}.action`), onPress }}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.gutter },
})
