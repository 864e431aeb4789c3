import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { CardResponse } from '../../api/generated'
import { CardBrandMark, describeCard, describeCardExpiry } from '../../checkout/payments'
import {
  Button,
  IconButton,
  ListRow,
  useOfflineReason,
  useSnackbar,
  WriteNotice,
  type TagProps,
} from '../../components'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { card: CardResponse; onRemove: () => void }

export function CardRow({ card, onRemove }: Props) {
  const { t } = useTranslation(['financials', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('setDefaultCard', {
    scope: card.id,
    onSuccess: () => showSnackbar(t('cards.defaultChanged')),
  })
  const name = describeCard(card.brand, card.last4)
  const expiry = describeCardExpiry(card)

  function getTags(): TagProps[] {
    if (card.isExpired) return [{ label: expiry, tone: 'error' }]
    return card.isDefault ? [{ label: t('cards.default'), tone: 'success', icon: 'check' }] : []
  }

  function makeCardDefault() {
    write.send({ cardId: card.id }, t('requests:subjects.defaultCard', { card: name }))
  }

  return (
    <>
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
            loading={write.isLocked}
            disabled={Boolean(offlineReason)}
            onPress={makeCardDefault}
            style={styles.button}
          />
        )}
      </ListRow>
      <WriteNotice write={write} style={styles.notice} />
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
