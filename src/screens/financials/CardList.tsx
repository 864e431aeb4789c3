import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useListCardsQuery, type CardResponse } from '../../api/generated'
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryList,
  Text,
  useOfflineReason,
} from '../../components'
import { CardBrandMark, describeCard, describeCardExpiry } from '../../checkout/payments'
import { spacing } from '../../theme'
import { AddCardSheet } from './AddCardSheet'
import { RemoveCardSheet } from './RemoveCardSheet'

export function CardList() {
  const { t } = useTranslation('financials')
  const query = useListCardsQuery()
  const offlineReason = useOfflineReason()
  const [isAddingCard, setIsAddingCard] = useState(false)
  const [cardToRemove, setCardToRemove] = useState<CardResponse | null>(null)
  const addAction = { label: t('cards.add'), onPress: () => setIsAddingCard(true) }

  function renderCard(card: CardResponse) {
    const name = describeCard(card.brand, card.last4)
    const expiry = describeCardExpiry(card)
    return (
      <ListRow
        leading={<CardBrandMark brand={card.brand} muted={card.isExpired} />}
        title={name}
        subtitle={card.isExpired ? null : expiry}
        tags={card.isExpired ? [{ label: expiry, tone: 'error' }] : []}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('cards.removeNamed', { card: name })}
            onPress={() => setCardToRemove(card)}
          />
        }
      />
    )
  }

  return (
    <>
      <QueryList
        query={query}
        getItems={(cards) => cards}
        getKey={(card) => card.id}
        getSectionTitle={() => t('cards.title')}
        renderItem={renderCard}
        skeleton={<ListSkeleton rowCount={2} leading="badge" />}
        empty={
          <EmptyState icon="credit-card-outline" message={t('cards.empty')} action={addAction} />
        }
        footer={
          query.currentData?.length ? (
            <View style={styles.footer}>
              <Button {...addAction} variant="outline" icon="plus" disabledReason={offlineReason} />
              <Text variant="caption" color="textSecondary" align="center">
                {t('cards.privacyNote')}
              </Text>
            </View>
          ) : null
        }
      />
      {isAddingCard && <AddCardSheet onClose={() => setIsAddingCard(false)} />}
      {cardToRemove && (
        <RemoveCardSheet card={cardToRemove} onClose={() => setCardToRemove(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.gutter },
})
