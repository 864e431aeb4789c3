import { useTranslation } from 'react-i18next'

import { EmptyState, type IconName } from '../../components'
import { useOpenTab } from '../../navigation/useOpenTab'

type Props = { icon: IconName; message: string }

export function BrowseEmptyState({ icon, message }: Props) {
  const { t } = useTranslation('financials')
  const openTab = useOpenTab()
  return (
    <EmptyState
      icon={icon}
      message={message}
      action={{ label: t('browse'), onPress: () => openTab('Book') }}
    />
  )
}
