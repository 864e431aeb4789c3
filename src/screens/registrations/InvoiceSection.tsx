import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ListRow, SectionHeader, type TagProps } from '../../components'
import { formatCurrency } from '../../formatting'

type Props = { registration: RegistrationResponse }

export function InvoiceSection({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const navigation = useNavigation()
  const { invoiceId, totalCents, paidCents, balanceCents, branch } = registration

  function listTags(): TagProps[] {
    if (balanceCents > 0) {
      const amount = formatCurrency(balanceCents, branch.currency)
      return [{ label: t('invoice.due', { amount }), tone: 'warning' }]
    }
    return paidCents > 0 ? [{ label: t('invoice.paid'), tone: 'success' }] : []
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
        value={totalCents > 0 ? formatCurrency(totalCents, branch.currency) : undefined}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
      />
    </>
  )
}
