import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '../../api/errors'
import { useSetDefaultCardMutation, type CardResponse } from '../../api/generated'
import { CardBrandMark, describeCard, describeCardExpiry } from '../../checkout/payments'
import {
  Button,
  IconButton,
  ListRow,
  useOfflineReason,
  useSnackbar,
  type TagProps,
} from '../../components'
import { spacing } from '../../theme'

type Props = { card: CardResponse; onRemove: () => void }

export function CardRow({ card, onRemove }: Props) {
  const { t } = useTranslation('financials')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [setDefaultCard, { isLoading }] = useSetDefaultCardMutation()
  const name = describeCard(card.brand, card.last4)
  const expiry = describeCardExpiry(card)

  function getTags(): TagProps[] {
    if (card.isExpired) return [{ label: expiry, tone: 'error' }]
    return card.isDefault ? [{ label: t('cards.default'), tone: 'success', icon: 'check' }] : []
  }

  async function makeCardDefault() {
    const { error } = await setDefaultCard({ cardId: card.id })
    showSnackbar(error ? getErrorMessage(error) : t('cards.defaultChanged'))
  }

  return (
    <ListRow
      leading={<CardBrandMark brand={card.brand} muted={card.isExpired} />}
      title={name}
      subtitle={card.isExpired ? null : expiry}
      tags={getTags()}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('cards.removeNamed', { card: name })}
          onPress={onRemove}
        />
      }>
      {!card.isDefault && !card.isExpired && (
        <Button
          small
          variant="outline"
          label={t('cards.makeDefault')}
          aria-label={t('cards.makeDefaultNamed', { card: name })}
          loading={isLoading}
          disabled={Boolean(offlineReason)}
          onPress={makeCardDefault}
          style={styles.button}
        />
      )}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
})
