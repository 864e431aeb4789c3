import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '../../../components'
import { useClearDraft } from './useClearDraft'

type Props = { visible: boolean; onClose: () => void }

export function DiscardDraftSheet({ visible, onClose }: Props) {
  const { t } = useTranslation(['incidents', 'common'])
  const navigation = useNavigation()
  const clearDraft = useClearDraft()

  function discardDraft() {
    onClose()
    clearDraft()
    navigation.goBack()
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('report.discardTitle')}
      message={t('report.discardMessage')}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.cancel')}
      onConfirm={discardDraft}
      onClose={onClose}
    />
  )
}
