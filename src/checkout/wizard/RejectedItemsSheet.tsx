import { useTranslation } from 'react-i18next'

import { BottomSheet, Button, ListRow, WriteNotice, useOfflineReason } from '../../components'
import type { RejectedItem } from '../../navigation/params'
import { getOrderTitle, listRequestItems } from '../orderItems'
import type { SavedWizard } from './Wizard'

type Props = { wizard: SavedWizard; items: RejectedItem[]; onClose: () => void }

/** Names the items that could not be held, and offers their waitlists. */
export function RejectedItemsSheet({ wizard: { checkout, itemsWrite }, items, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'offerings'])
  const offlineReason = useOfflineReason()
  const waitlistItems = items.flatMap(({ waitlistItem }) => waitlistItem ?? [])
  const savedItems = listRequestItems(checkout)
  const keptItems = savedItems.filter(({ refId }) => !items.some((item) => item.refId === refId))

  function dropItems() {
    // A planned item stays a draft of the order until the order is saved without it.
    if (keptItems.length < savedItems.length)
      itemsWrite.saveItems(keptItems, getOrderTitle(checkout))
    else onClose()
  }

  return (
    <BottomSheet
      visible
      title={t('rejected.title')}
      subtitle={t('rejected.subtitle')}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={itemsWrite} />
          {waitlistItems.length > 0 && (
            <Button
              label={t('offerings:actions.joinWaitlist')}
              loading={itemsWrite.isLocked}
              disabledReason={offlineReason}
              onPress={() =>
                itemsWrite.saveItems([...keptItems, ...waitlistItems], getOrderTitle(checkout))
              }
            />
          )}
          <Button
            variant="outline"
            label={t('rejected.drop', { count: items.length })}
            disabled={itemsWrite.isLocked}
            onPress={dropItems}
          />
        </>
      }>
      {items.map(({ refId, title, message }) => (
        <ListRow key={refId} icon="calendar-remove-outline" title={title} subtitle={message} />
      ))}
    </BottomSheet>
  )
}
