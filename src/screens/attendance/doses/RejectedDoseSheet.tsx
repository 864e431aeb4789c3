import { useTranslation } from 'react-i18next'

import { BottomSheet, Button, Notice, Text } from '../../../components'
import { doseRejectionDismissed } from '../../../redux/attendance/doseQueue'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { formatMedication } from './doseText'

/** Reports a dose that the server rejected, over whichever screen is open. */
export function RejectedDoseSheet() {
  const { t } = useTranslation('safety')
  const dispatch = useAppDispatch()
  const rejection = useAppSelector((state) => state.encrypted.doseQueue.rejections.at(0))
  if (!rejection) return null

  const { medication, dose } = rejection.request.doseInput
  const dismissRejection = () => dispatch(doseRejectionDismissed())
  return (
    <BottomSheet
      visible
      padded
      title={t('doses.rejectedTitle')}
      subtitle={rejection.personName}
      onClose={dismissRejection}
      footer={<Button label={t('doses.dismiss')} onPress={dismissRejection} />}>
      <Notice tone="error" title={formatMedication(medication, dose)} message={rejection.message} />
      <Text>{t('doses.rejectedMessage')}</Text>
    </BottomSheet>
  )
}
