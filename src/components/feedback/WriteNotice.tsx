import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { getErrorMessage } from '../../api/errors'
import type { Action } from '../core/Button'
import { Notice } from './Notice'
import { useAnnouncement } from './useAnnouncement'

/** The state of a form's write, from `useIdempotentWrite`. */
export type WriteStatus = {
  /** True from sending until the outcome is known. */
  isLocked: boolean
  /** True while the outcome of an unanswered request is being looked up. */
  isChecking: boolean
  /** Names the write for as long as it is pending. */
  subject?: string
  error?: unknown
  clearError(): void
}

type Props = { write: WriteStatus; errorAction?: Action; style?: StyleProp<ViewStyle> }

/** Says that a write is being checked or why it failed, and otherwise nothing. */
export function WriteNotice({ write: { error, isChecking, subject }, errorAction, style }: Props) {
  const { t } = useTranslation('requests')
  useAnnouncement(isChecking ? t('checking.title') : undefined)
  if (error) {
    return (
      <Notice tone="error" message={getErrorMessage(error)} action={errorAction} style={style} />
    )
  }
  if (!isChecking) return null
  return (
    <Notice
      tone="warning"
      icon="cloud-sync-outline"
      title={t('checking.title')}
      message={t('checking.message', { subject })}
      style={style}
    />
  )
}
