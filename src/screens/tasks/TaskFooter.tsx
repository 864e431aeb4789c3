import { useState } from 'react'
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
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import { countDoneItems } from './taskLabels'

type Props = { task: TaskResponse }

export function TaskFooter({ task }: Props) {
  const { t } = useTranslation(['tasks', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('updateTask', {
    scope: task.id,
    onSuccess: ({ status }) => showSnackbar(t(`detail.statusChanged.${status}`)),
  })
  const [isConfirming, setIsConfirming] = useState(false)
  const openItemCount = task.items.length - countDoneItems(task)

  function setStatus(status: TaskStatus) {
    setIsConfirming(false)
    write.send(
      { id: task.id, taskUpdate: { status, version: task.version } },
      t('requests:subjects.task', { title: task.title }),
    )
  }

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
          loading={write.isLocked}
          disabledReason={offlineReason}
          onPress={() => (openItemCount > 0 ? setIsConfirming(true) : setStatus('done'))}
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
