import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useDeclinePromotionMutation } from '../api/generated'
import { ConfirmSheet, Notice, useOfflineReason, useSnackbar } from '../components'
import { spacing } from '../theme'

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
  const { t } = useTranslation('registrations')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [declinePromotion, { error, isLoading, reset }] = useDeclinePromotionMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function closeSheet() {
    setIsSheetOpen(false)
    reset()
  }

  async function confirmDecline() {
    const result = await declinePromotion({ id: registrationId })
    if (result.error) return
    closeSheet()
    showSnackbar(t(`decline.${variant}.success`))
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
        loading={isLoading}
        error={error}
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
