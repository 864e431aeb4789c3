import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ListRow, SectionHeader, type TagProps } from '../../components'
import { formatCurrency } from '../../formatting'

type Props = { registration: RegistrationResponse }

export function InvoiceSection({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const { invoiceId, status, totalCents, paidCents, refundedCents, balanceCents } = registration
  const formatAmount = (amountCents: number) =>
    formatCurrency(amountCents, registration.branch.currency)
  // A void invoice keeps its `totalCents`, although nothing of it is paid or due.
  const hasCharge = paidCents > 0 || balanceCents > 0

  function listTags(): TagProps[] {
    const tags: TagProps[] = []
    if (balanceCents > 0) {
      tags.push({
        label: t('invoice.due', { amount: formatAmount(balanceCents) }),
        tone: 'warning',
      })
    } else if (paidCents > 0 && status === 'cancelled') {
      tags.push({ label: t('invoice.notRefunded', { amount: formatAmount(paidCents) }) })
    } else if (paidCents > 0) {
      tags.push({ label: t('invoice.paid'), tone: 'success' })
    }
    if (refundedCents > 0) {
      tags.push({ label: t('invoice.refunded', { amount: formatAmount(refundedCents) }) })
    }
    return tags.length > 0 ? tags : [{ label: t('invoice.nothingDue') }]
  }

  if (!invoiceId) return null
  return (
    <>
      <SectionHeader title={t('invoice.title')} />
      <ListRow
        chevron
        icon="receipt-text-outline"
        title={t('invoice.open')}
        tags={listTags()}
        value={hasCharge ? formatAmount(totalCents) : undefined}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
      />
    </>
  )
}
