import { useContext, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import { Notice } from '../feedback/Notice'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { ScrollIntoViewContext, type ViewRef } from '../layout/ScrollIntoViewContext'
import type { RemoteChange } from './useEditForm'

type Props = { changes: RemoteChange[]; style?: StyleProp<ViewStyle> }

/** Lists what someone else changed while a form was being edited, and scrolls into view. */
export function RemoteChangesNotice({ changes, style }: Props) {
  const { t } = useTranslation('common')
  const scrollIntoView = useContext(ScrollIntoViewContext)
  const containerRef = useRef<ViewRef>(null)

  function describeChange({ label, previousText, text, isOverwritten }: RemoteChange): string {
    return t(isOverwritten ? 'remoteChanges.overwritten' : 'remoteChanges.merged', {
      label,
      previousText: previousText || t('remoteChanges.empty'),
      text: text || t('remoteChanges.empty'),
    })
  }

  const title = t('remoteChanges.title')
  const message = [...changes.map(describeChange), t('remoteChanges.notSaved')].join('\n\n')
  useAnnouncement(changes.length > 0 ? `${title}. ${message}` : undefined)

  useEffect(() => {
    if (containerRef.current) scrollIntoView?.(containerRef.current)
  }, [message, scrollIntoView])

  if (changes.length === 0) return null
  return (
    <View ref={containerRef} style={style}>
      <Notice tone="warning" icon="account-edit-outline" title={title} message={message} />
    </View>
  )
}
