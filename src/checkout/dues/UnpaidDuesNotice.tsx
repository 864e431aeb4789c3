import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { MembershipResponse, UnpaidDues } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Notice } from '../../components'
import { formatCalendarDate, formatCurrency } from '../../formatting'
import { spacing } from '../../theme'
import { useCanPayByCard } from '../payments'
import { DuesPaymentSheet } from './DuesPaymentSheet'

type Props = { membership: MembershipResponse | undefined }

/** Keep it mounted once the dues are paid, because its sheet then shows the payment's outcome. */
export function UnpaidDuesNotice({ membership }: Props) {
  const { t } = useTranslation(['membership', 'payment'])
  const { currency } = useMe().homeBranch
  const canPayByCard = useCanPayByCard()
  const [duesToPay, setDuesToPay] = useState<UnpaidDues>()
  const isInArrears = membership?.isInArrears ?? false
  const dues = membership?.management?.unpaidDues

  function getMessage(): string {
    if (!dues) return t('dues.askHead')
    const message = t(isInArrears ? 'dues.overdue' : 'dues.open', {
      amount: formatCurrency(dues.amountCents, currency),
      date: formatCalendarDate(dues.dueDate, 'short'),
    })
    return canPayByCard ? message : `${message} ${t('payment:payAtDesk')}`
  }

  return (
    <>
      {(isInArrears || dues) && (
        <Notice
          tone={isInArrears ? 'warning' : 'neutral'}
          title={isInArrears ? t('dues.overdueTitle') : undefined}
          message={getMessage()}
          action={
            dues && canPayByCard
              ? { label: t('payment:pay'), onPress: () => setDuesToPay(dues) }
              : undefined
          }
          style={styles.notice}
        />
      )}
      {duesToPay && <DuesPaymentSheet dues={duesToPay} onClose={() => setDuesToPay(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
})
