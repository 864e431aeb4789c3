import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TaskResponse, TaskStatus } from '../../api/generated'
import {
  Button,
  ConfirmSheet,
  ScreenFooter,
  useOfflineReason,
  useSnackbar,
  WriteNotice,
} from '../../components'
import { useLatestCallback } from '../../components/core/useLatestCallback'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { countDoneItems } from './taskLabels'

type Props = { task: TaskResponse; isSavingItem: boolean }

export function TaskFooter({ task, isSavingItem }: Props) {
  const { t } = useTranslation(['tasks', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('updateTask', {
    scope: task.id,
    onSuccess: ({ status }) => showSnackbar(t(`detail.statusChanged.${status}`)),
  })
  const [isConfirming, setIsConfirming] = useState(false)
  const [isWaitingForItems, setIsWaitingForItems] = useState(false)
  const openItemCount = task.items.length - countDoneItems(task)

  function setStatus(status: TaskStatus) {
    setIsConfirming(false)
    write.send(
      { id: task.id, taskUpdate: { status, version: task.version } },
      t('requests:subjects.task', { title: task.title }),
    )
  }

  // The server refuses an item's write once the task is done, and its outcome decides whether to ask.
  const requestCompletion = useLatestCallback(() => {
    setIsWaitingForItems(isSavingItem)
    if (isSavingItem) return
    if (openItemCount > 0) setIsConfirming(true)
    else setStatus('done')
  })

  useEffect(() => {
    if (isWaitingForItems && !isSavingItem) requestCompletion()
  }, [isWaitingForItems, isSavingItem, requestCompletion])

  return (
    <ScreenFooter>
      <WriteNotice write={write} />
      {task.status === 'done' ? (
        <Button
          variant="outline"
          label={t('detail.reopen')}
          loading={write.isLocked}
          disabledReason={offlineReason}
          onPress={() => setStatus('open')}
        />
      ) : (
        <Button
          label={t('detail.complete')}
          loading={write.isLocked || isWaitingForItems}
          disabledReason={offlineReason}
          onPress={requestCompletion}
        />
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('confirm.title')}
        message={t('confirm.message', { count: openItemCount })}
        confirmLabel={t('confirm.action')}
        onConfirm={() => setStatus('done')}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFooter>
  )
}
