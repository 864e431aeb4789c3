import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { ListRow, useExternalApps } from '../../components'

export function PrivacyPolicyRow() {
  const { t } = useTranslation('settings')
  const { privacyPolicyUrl } = useMe()
  const { openWebPage } = useExternalApps()
  if (!privacyPolicyUrl) return null
  return (
    <ListRow
      chevron
      icon="shield-lock-outline"
      title={t('privacyPolicy')}
      onPress={() => openWebPage(privacyPolicyUrl)}
    />
  )
}
