import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ListSkeleton, QueryView, RadioRow, SectionHeader } from '../../components'
import { spacing } from '../../theme'
import { CardBrandMark } from './CardBrandMark'
import { CardFields } from './CardFields'
import { describeCard, describeCardExpiry } from './cardLabels'
import { NEW_CARD_ID, type PaymentMethodState } from './usePaymentMethod'

type Props = { paymentMethod: PaymentMethodState }

/** The saved cards and the form for a new one. It draws its own gutters. */
export function PaymentMethodPicker({ paymentMethod }: Props) {
  const { t } = useTranslation('payment')
  const { cardsQuery, cardForm, hasSaveOption, selectedCardId, selectCard } = paymentMethod
  return (
    <QueryView query={cardsQuery} skeleton={<ListSkeleton rowCount={2} leading="badge" />}>
      {(cards) => (
        <View>
          <SectionHeader title={t(cards.length > 0 ? 'picker.title' : 'picker.newCard')} />
          {cards.length > 0 && (
            <View role="radiogroup" aria-label={t('picker.title')}>
              {cards.map((card) => (
                <RadioRow
                  key={card.id}
                  leading={<CardBrandMark brand={card.brand} muted={card.isExpired} />}
                  label={describeCard(card.brand, card.last4)}
                  description={describeCardExpiry(card)}
                  disabled={card.isExpired}
                  selected={card.id === selectedCardId}
                  onPress={() => selectCard(card.id)}
                />
              ))}
              <RadioRow
                leading={<CardBrandMark brand="other" muted />}
                label={t('picker.newCard')}
                selected={selectedCardId === NEW_CARD_ID}
                onPress={() => selectCard(NEW_CARD_ID)}
              />
            </View>
          )}
          {selectedCardId === NEW_CARD_ID && (
            <View style={styles.form}>
              <CardFields control={cardForm.control} hasSaveOption={hasSaveOption} />
            </View>
          )}
        </View>
      )}
    </QueryView>
  )
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
})
