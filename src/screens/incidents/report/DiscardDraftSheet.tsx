import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, useDeletePickedFiles } from '../../../components'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { incidentDraftCleared } from '../../../redux/incidentDraft'

type Props = { visible: boolean; onClose: () => void }

export function DiscardDraftSheet({ visible, onClose }: Props) {
  const { t } = useTranslation(['incidents', 'common'])
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const deletePickedFiles = useDeletePickedFiles()
  const photos = useAppSelector((state) => state.encrypted.incidentDraft?.values.photos)

  function discardDraft() {
    onClose()
    dispatch(incidentDraftCleared())
    deletePickedFiles(photos ?? [])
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
