import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from './ConfirmSheet'

type Props = { visible: boolean; onDiscard: () => void; onClose: () => void }

export function DiscardChangesSheet({ visible, onDiscard, onClose }: Props) {
  const { t } = useTranslation('common')
  return (
    <ConfirmSheet
      visible={visible}
      destructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  )
}
