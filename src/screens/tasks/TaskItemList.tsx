import { useTranslation } from 'react-i18next'

import type { TaskResponse } from '../../api/generated'
import { SectionHeader } from '../../components'
import { joinDetails } from '../../formatting'
import { TaskItemRow } from './TaskItemRow'
import { formatItemProgress } from './taskLabels'

type Props = { task: TaskResponse }

export function TaskItemList({ task }: Props) {
  const { t } = useTranslation('tasks')
  return (
    <>
      <SectionHeader title={joinDetails(t('detail.items'), formatItemProgress(task))} />
      {task.items.map((item) => (
        <TaskItemRow key={item.id} task={task} item={item} />
      ))}
    </>
  )
}
