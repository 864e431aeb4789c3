import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ignoreNotFound } from '../../api/ignoreNotFound'
import {
  ConfirmSheet,
  IconButton,
  ListRow,
  useOfflineReason,
  type WriteStatus,
} from '../../components'

export type Removal = {
  label: string
  title: string
  message: string
  /** The status of the write that `onRemove` sends. */
  write: WriteStatus
  onRemove: () => Promise<unknown>
}

type Props = Removal & { iconOnly?: boolean; onRemoved: () => void }

export function RemoveButton(props: Props) {
  const { label, title, message, iconOnly, write, onRemove, onRemoved } = props
  const { t } = useTranslation('common')
  const offlineReason = useOfflineReason()
  const [isConfirming, setIsConfirming] = useState(false)
  const [error, setError] = useState<unknown>()

  function closeSheet() {
    setIsConfirming(false)
    setError(undefined)
  }

  async function removeRecord() {
    setError(undefined)
    try {
      await onRemove().catch(ignoreNotFound)
      closeSheet()
      onRemoved()
    } catch (removalError) {
      setError(removalError)
      // The sheet can have been closed during a look-up.
      setIsConfirming(true)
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
        write={{ ...write, error }}
        disabledReason={offlineReason}
        onConfirm={removeRecord}
        onClose={closeSheet}
      />
    </>
  )
}
