import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CheckoutState, PriceAdjustment } from '../../../api/generated'
import { Button, Text } from '../../../components'
import { formatCurrency } from '../../../formatting'
import { spacing } from '../../../theme'
import { listOrderItems } from '../../orderItems'
import { TotalRow } from '../payment/TotalRow'
import { ExtrasSheet } from './ExtrasSheet'
import { formatItemCount } from './orderText'
import { PromoCodeSheet } from './PromoCodeSheet'

type Props = { checkout: CheckoutState }

/** The extras, the discounts and the total, with the sheets that change them. */
export function PriceSummary({ checkout }: Props) {
  const { adjustments, participants, promoCode, registration, totalCents } = checkout
  const { t } = useTranslation('wizard')
  const [openSheet, setOpenSheet] = useState<'extras' | 'promoCode'>()
  const items = listOrderItems(checkout)
  const hasChosenExtras = items.some((item) =>
    item.participants.some(({ extraIds }) => extraIds.length > 0),
  )
  const takesPromoCode = registration.kind === 'program' && (totalCents > 0 || promoCode !== null)

  function renderAdjustment({ type, label, personId, itemCount, amountCents }: PriceAdjustment) {
    const name = participants.find(({ id }) => id === personId)?.firstName
    const count =
      items.length > 1 &&
      formatItemCount(
        itemCount,
        items.map((item) => item.registration),
      )
    const color = amountCents < 0 ? 'success' : 'text'
    return (
      <View key={`${type}/${label}/${personId}`} accessible style={styles.line}>
        <Text variant="bodySmall" color={color} style={styles.label}>
          {[label, name, count].filter(Boolean).join(', ')}
        </Text>
        <Text variant="bodySmallMedium" color={color}>
          {formatCurrency(amountCents, registration.branch.currency)}
        </Text>
      </View>
    )
  }

  return (
    <View>
      {adjustments.map(renderAdjustment)}
      <View style={styles.links}>
        {items.some(({ extras }) => extras.length > 0) && (
          <Button
            variant="link"
            label={t(hasChosenExtras ? 'extras.change' : 'extras.add')}
            onPress={() => setOpenSheet('extras')}
          />
        )}
        {takesPromoCode && (
          <Button
            variant="link"
            label={t(promoCode ? 'promoCode.change' : 'promoCode.add')}
            onPress={() => setOpenSheet('promoCode')}
          />
        )}
      </View>
      <TotalRow checkout={checkout} />
      {openSheet === 'extras' && (
        <ExtrasSheet checkout={checkout} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'promoCode' && (
        <PromoCodeSheet checkout={checkout} onClose={() => setOpenSheet(undefined)} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xxs },
  label: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
})
