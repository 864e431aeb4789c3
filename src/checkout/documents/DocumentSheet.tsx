import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { BottomSheet, ListRow, Notice, useOfflineReason, WriteNotice } from '../../components'
import { useTheme } from '../../theme'
import type { PdfDocument } from './PdfDocument'
import { useDocumentActions } from './useDocumentActions'

const ACTIONS = [
  { action: 'open', icon: 'file-pdf-box' },
  { action: 'share', icon: 'export-variant' },
  { action: 'mail', icon: 'email-outline' },
] as const

type Props = { pdf: PdfDocument; onClose: () => void }

export function DocumentSheet({ pdf, onClose }: Props) {
  const { t } = useTranslation('documents')
  const { colors } = useTheme()
  const offlineReason = useOfflineReason()
  const { runAction, runningAction, outcome, write } = useDocumentActions(pdf)
  const notice = offlineReason ? { message: offlineReason } : outcome
  return (
    <BottomSheet
      visible
      title={pdf.title}
      subtitle={pdf.subtitle}
      footer={write.isChecking ? <WriteNotice write={write} /> : notice && <Notice {...notice} />}
      onClose={onClose}>
      {ACTIONS.map(({ action, icon }) => (
        <ListRow
          key={action}
          icon={icon}
          title={t(`actions.${action}.title`)}
          subtitle={t(`actions.${action}.hint`)}
          trailing={
            action === runningAction && (
              <ActivityIndicator accessibilityLabel={t('preparing')} color={colors.text} />
            )
          }
          disabled={runningAction !== null || Boolean(offlineReason)}
          onPress={() => runAction(action)}
        />
      ))}
    </BottomSheet>
  )
}
