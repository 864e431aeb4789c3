import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/errors'
import { api, useUpdateTaskItemMutation, type TaskResponse } from '../../api/generated'
import { Checkbox, SectionHeader, useSnackbar } from '../../components'
import { joinDetails } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import { formatItemProgress } from './taskLabels'

type Props = { task: TaskResponse }

export function TaskItemList({ task }: Props) {
  const { t } = useTranslation('tasks')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const isOnline = useIsOnline()
  const [updateItem] = useUpdateTaskItemMutation()

  async function setItemDone(itemId: string, done: boolean) {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getTask', { id: task.id }, ({ items }) => {
        const item = items.find(({ id }) => id === itemId)
        if (item) item.done = done
      }),
    )
    const { error } = await updateItem({ id: task.id, itemId, taskItemUpdate: { done } })
    if (error) {
      optimisticUpdate.undo()
      // The server may have applied the update, or the task may have changed elsewhere.
      dispatch(api.util.invalidateTags(['task']))
      showSnackbar(getErrorMessage(error))
    }
  }

  return (
    <>
      <SectionHeader title={joinDetails(t('detail.items'), formatItemProgress(task))} />
      {task.items.map((item) => (
        <Checkbox
          key={item.id}
          label={item.text}
          checked={item.done}
          disabled={!isOnline || task.status === 'done'}
          onChange={(done) => setItemDone(item.id, done)}
        />
      ))}
    </>
  )
}
