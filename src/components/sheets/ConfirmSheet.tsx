import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../core/Button'
import { Text } from '../core/Text'
import { ErrorNotice } from '../feedback/ErrorNotice'
import { Notice } from '../feedback/Notice'
import { WriteNotice, type WriteStatus } from '../feedback/WriteNotice'
import { BottomSheet } from './BottomSheet'

type Props = {
  visible: boolean
  title: string
  subtitle?: string
  /** Shown first, so that long content cannot push it out of view. */
  warning?: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  loading?: boolean
  disabledReason?: string
  /** The error of the confirmed request, shown above the buttons. */
  error?: unknown
  /** Takes the place of `loading` and `error` for a request sent by `useIdempotentWrite`. */
  write?: WriteStatus
  onConfirm: () => void
  onClose: () => void
  children?: ReactNode
}

export function ConfirmSheet({
  warning,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  disabledReason,
  error,
  write,
  onConfirm,
  children,
  ...sheetProps
}: Props) {
  const { t } = useTranslation('common')
  return (
    <BottomSheet
      {...sheetProps}
      padded
      footer={
        <>
          {write ? <WriteNotice write={write} /> : <ErrorNotice error={error} />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={write?.isLocked ?? loading}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            label={write?.isLocked ? t('close') : (cancelLabel ?? t('cancel'))}
            variant="outline"
            onPress={sheetProps.onClose}
          />
        </>
      }>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <Text>{message}</Text>
      {children}
    </BottomSheet>
  )
}
