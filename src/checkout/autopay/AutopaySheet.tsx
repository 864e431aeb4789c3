import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { AutopayPlan } from '../../api/generated'
import {
  BottomSheet,
  Button,
  FormLock,
  SectionHeader,
  Text,
  useOfflineReason,
  useSheetDiscardGuard,
  WriteNotice,
} from '../../components'
import { spacing } from '../../theme'
import { PaymentMethodPicker } from '../payments'
import { InstallmentRow } from './InstallmentRow'
import { useAutopayChanges } from './useAutopayChanges'

type Props = { plan: AutopayPlan; subtitle?: string; onClose: () => void }

/** Takes the member's consent, changes the card or turns autopay off. */
export function AutopaySheet({ plan, subtitle = plan.description, onClose }: Props) {
  const { t } = useTranslation('autopay')
  const offlineReason = useOfflineReason()
  const { paymentMethod, saveCard, turnOffAutopay, isTurningOff, write } = useAutopayChanges(
    plan,
    onClose,
  )
  const isSaving = write.isLocked && !isTurningOff
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: paymentMethod.hasUnsavedInput && !write.isChecking,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  const footer = (
    <>
      <WriteNotice write={write} />
      <Button
        label={t(plan.card ? 'sheet.useCard' : 'sheet.agree')}
        loading={isSaving}
        disabled={!paymentMethod.isReady || isTurningOff}
        disabledReason={offlineReason}
        onPress={saveCard}
      />
      {plan.card && (
        <Button
          variant="link"
          label={t('sheet.turnOff')}
          loading={isTurningOff}
          disabled={isSaving || Boolean(offlineReason)}
          onPress={turnOffAutopay}
        />
      )}
    </>
  )

  return (
    <BottomSheet
      visible
      title={t('title')}
      subtitle={subtitle}
      footer={footer}
      onClose={requestClose}>
      <Text variant="bodySmall" style={styles.terms}>
        {t(`sheet.terms.${plan.scope}`)}
      </Text>
      {!plan.card && plan.installments.length > 0 && (
        <>
          <SectionHeader title={t('sheet.covered')} />
          {plan.installments.map((installment) => (
            <InstallmentRow key={installment.invoice.id} installment={installment} />
          ))}
        </>
      )}
      <FormLock isLocked={write.isLocked}>
        <PaymentMethodPicker paymentMethod={paymentMethod} />
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})
