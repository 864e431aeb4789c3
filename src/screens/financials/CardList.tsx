import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useListCardsQuery, type CardResponse } from '../../api/generated'
import {
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryList,
  Text,
  useOfflineReason,
} from '../../components'
import { spacing } from '../../theme'
import { AddCardSheet } from './AddCardSheet'
import { CardRow } from './CardRow'
import { RemoveCardSheet } from './RemoveCardSheet'

export function CardList() {
  const { t } = useTranslation(['financials', 'autopay'])
  const navigation = useNavigation()
  const query = useListCardsQuery()
  const offlineReason = useOfflineReason()
  const [isAddingCard, setIsAddingCard] = useState(false)
  const [cardToRemove, setCardToRemove] = useState<CardResponse | null>(null)
  const addAction = { label: t('cards.add'), onPress: () => setIsAddingCard(true) }

  return (
    <>
      <QueryList
        query={query}
        getItems={(cards) => cards}
        getKey={(card) => card.id}
        getSectionTitle={() => t('cards.title')}
        renderItem={(card) => <CardRow card={card} onRemove={() => setCardToRemove(card)} />}
        header={
          <ListRow
            chevron
            icon="calendar-sync-outline"
            title={t('autopay:title')}
            subtitle={t('autopay:hint')}
            onPress={() => navigation.navigate('Autopay')}
          />
        }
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
