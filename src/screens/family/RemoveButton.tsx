import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ignoreNotFound } from '../../api/ignoreNotFound'
import { ConfirmSheet, IconButton, ListRow, useOfflineReason } from '../../components'

export type Removal = {
  label: string
  title: string
  message: string
  onRemove: () => Promise<unknown>
}

type Props = Removal & { iconOnly?: boolean; onRemoved: () => void }

export function RemoveButton({ label, title, message, iconOnly, onRemove, onRemoved }: Props) {
  const { t } = useTranslation('common')
  const offlineReason = useOfflineReason()
  const [isConfirming, setIsConfirming] = useState(false)
  const [isRemoving, setIsRemoving] = useState(false)
  const [error, setError] = useState<unknown>()

  function closeSheet() {
    setIsConfirming(false)
    setError(undefined)
  }

  async function removeRecord() {
    setError(undefined)
    setIsRemoving(true)
    try {
      await onRemove().catch(ignoreNotFound)
      closeSheet()
      onRemoved()
    } catch (removalError) {
      setError(removalError)
    } finally {
      setIsRemoving(false)
    }
  }

  return (
    <>
      {iconOnly ? (
        <IconButton icon="trash-can-outline" label={label} onPress={() => setIsConfirming(true)} />
      ) : (
        <ListRow
          flush
          icon="trash-can-outline"
          title={label}
          titleColor="error"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('remove')}
        loading={isRemoving}
        error={error}
        disabledReason={offlineReason}
        onConfirm={removeRecord}
        onClose={closeSheet}
      />
    </>
  )
}
