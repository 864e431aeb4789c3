import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../core/Button'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { BottomSheet } from './BottomSheet'

type Props = {
  visible: boolean
  title?: string
  /** Names the result count, such as "Show 12 programs". Omit while the count is unknown. */
  resultLabel?: string
  /** Omit when no filter is set. */
  onClear?: () => void
  onClose: () => void
  children: ReactNode
}

/** Filters apply as they are chosen, so the main button only closes the sheet. */
export function FilterSheet({ visible, title, resultLabel, onClear, onClose, children }: Props) {
  const { t } = useTranslation('common')
  useAnnouncement(visible ? resultLabel : undefined)
  return (
    <BottomSheet
      visible={visible}
      title={title ?? t('filters.title')}
      padded
      onClose={onClose}
      footer={
        <>
          <Button label={resultLabel ?? t('filters.showResults')} onPress={onClose} />
          <Button
            label={t('filters.clear')}
            variant="link"
            disabled={!onClear}
            onPress={() => onClear?.()}
          />
        </>
      }>
      {children}
    </BottomSheet>
  )
}
