import { useTranslation } from 'react-i18next'

import { EmptyState, type IconName } from '../../components'
import { useBrowseAction } from '../../navigation/useBrowseAction'

type Props = { icon: IconName; message: string }

export function BrowseEmptyState({ icon, message }: Props) {
  const { t } = useTranslation('financials')
  const browseAction = useBrowseAction(t('browse'))
  return <EmptyState icon={icon} message={message} action={browseAction} />
}
