import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ConfirmSheet, Notice, useOfflineReason, useSnackbar } from '../components'
import { spacing } from '../theme'
import { useIdempotentWrite } from '../writes/useIdempotentWrite'

type Props = {
  /** `spot` was confirmed after the cancellation deadline. `partialOffer` is not for everyone. */
  variant: 'spot' | 'partialOffer'
  registrationId: string
  title: string
  names: string
  message: string
}

/** Announces a waitlist promotion that the member can decline. */
export function PromotionNotice({ variant, registrationId, title, names, message }: Props) {
  const { t } = useTranslation(['registrations', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const write = useIdempotentWrite('declinePromotion', {
    scope: registrationId,
    isOpen: isSheetOpen,
    onSuccess() {
      setIsSheetOpen(false)
      showSnackbar(t(`decline.${variant}.success`))
    },
  })

  function closeSheet() {
    setIsSheetOpen(false)
    write.clearError()
  }

  function confirmDecline() {
    write.send({ id: registrationId }, t('requests:subjects.decline', { title }))
  }

  return (
    <>
      <Notice
        tone="success"
        icon="timer-outline"
        message={message}
        action={{ label: t(`decline.${variant}.action`), onPress: () => setIsSheetOpen(true) }}
        style={styles.notice}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        destructive={variant === 'spot'}
        title={t(`decline.${variant}.title`)}
        subtitle={title}
        message={t(`decline.${variant}.message`, { names })}
        confirmLabel={t(`decline.${variant}.confirm`)}
        cancelLabel={t('cancel.dismiss')}
        write={write}
        disabledReason={offlineReason}
        onConfirm={confirmDecline}
        onClose={closeSheet}
      />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
})
