import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateTaskMutation, type TaskResponse, type TaskStatus } from '../../api/generated'
import {
  Button,
  ConfirmSheet,
  ErrorNotice,
  ScreenFooter,
  useOfflineReason,
  useSnackbar,
} from '../../components'
import { countDoneItems } from './taskLabels'

type Props = { task: TaskResponse }

export function TaskFooter({ task }: Props) {
  const { t } = useTranslation('tasks')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [updateTask, { error, isLoading }] = useUpdateTaskMutation()
  const [isConfirming, setIsConfirming] = useState(false)
  const openItemCount = task.items.length - countDoneItems(task)

  async function setStatus(status: TaskStatus) {
    setIsConfirming(false)
    const { data } = await updateTask({
      id: task.id,
      taskUpdate: { status, version: task.version },
    })
    if (data) showSnackbar(t(`detail.statusChanged.${status}`))
  }

  return (
    <ScreenFooter>
      <ErrorNotice error={error} />
      {task.status === 'done' ? (
        <Button
          variant="outline"
          label={t('detail.reopen')}
          loading={isLoading}
          disabledReason={offlineReason}
          onPress={() => setStatus('open')}
        />
      ) : (
        <Button
          label={t('detail.complete')}
          loading={isLoading}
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
