import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { api, type TaskResponse } from '../../api/generated'
import { Checkbox, WriteNotice } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import { spacing } from '../../theme'
import { useHasPendingWrite } from '../../writes/pendingWrites'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { task: TaskResponse; item: TaskResponse['items'][number] }

/** Each item has its own write, so that the next one can be checked while it is pending. */
export function TaskItemRow({ task, item }: Props) {
  const { t } = useTranslation('requests')
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const isStatusPending = useHasPendingWrite('updateTask', task.id)
  const [sentValue, setSentValue] = useState<boolean>()
  const write = useIdempotentWrite('updateTaskItem', {
    scope: item.id,
    onSuccess: cacheItem,
    onError() {
      // The task may have changed elsewhere.
      dispatch(api.util.invalidateTags(['task']))
      return false
    },
  })

  // The response's other items can be older than the cached ones.
  function cacheItem(savedTask: TaskResponse) {
    const savedItem = savedTask.items.find(({ id }) => id === item.id)
    dispatch(
      api.util.updateQueryData('getTask', { id: task.id }, (draft) => {
        draft.items = draft.items.map((other) => (other.id === savedItem?.id ? savedItem : other))
      }),
    )
  }

  function setDone(done: boolean) {
    setSentValue(done)
    write.send(
      { id: task.id, itemId: item.id, taskItemUpdate: { done } },
      t('subjects.task', { title: item.text }),
    )
  }

  return (
    <>
      <Checkbox
        label={item.text}
        checked={write.isLocked ? (sentValue ?? item.done) : item.done}
        disabled={!isOnline || task.status === 'done' || isStatusPending || write.isLocked}
        onChange={setDone}
      />
      <WriteNotice write={write} style={styles.notice} />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
