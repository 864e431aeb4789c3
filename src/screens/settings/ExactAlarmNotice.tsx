import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Notice } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useForegroundCount } from '../../redux/connectivity'
import { useNotificationPermission } from '../../redux/push'
import { spacing } from '../../theme'

/** Offers Android's permission for exact alarms, which is off by default from Android 14. */
export function ExactAlarmNotice() {
  const { t } = useTranslation('settings')
  const { pushService } = usePlatformServices()
  const canNotify = useNotificationPermission() === 'granted'
  const foregroundCount = useForegroundCount()
  const [isExact, setIsExact] = useState(true)

  useEffect(() => {
    pushService.canScheduleExactAlarms().then(setIsExact)
  }, [foregroundCount, pushService])

  if (isExact || !canNotify) return null
  return (
    <Notice
      icon="alarm"
      tone="warning"
      title={t('exactAlarms.title')}
      message={t('exactAlarms.message')}
      action={{ label: t('exactAlarms.action'), onPress: pushService.openAlarmSettings }}
      style={styles.notice}
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.gutter },
})
