import { useTranslation } from 'react-i18next'

import { useGetTaskQuery } from '../../api/generated'
import { DetailSkeleton, Header, QueryView, Screen, ScrollContent } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { useHasAnyPendingWrite } from '../../writes/pendingWrites'
import { TaskFooter } from './TaskFooter'
import { TaskItemList } from './TaskItemList'
import { TaskSummary } from './TaskSummary'

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation('tasks')
  const query = useGetTaskQuery({ id: route.params.taskId })
  // Selected beside the query, so that the end of an item's write and its result render together.
  const itemIds = query.data?.items.map((item) => item.id) ?? []
  const isSavingItem = useHasAnyPendingWrite('updateTaskItem', itemIds)
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(task) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <TaskSummary task={task} />
              {task.items.length > 0 && <TaskItemList task={task} />}
            </ScrollContent>
            <TaskFooter task={task} isSavingItem={isSavingItem} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
