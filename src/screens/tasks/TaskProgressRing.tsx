import type { TaskResponse } from '../../api/generated'
import { Icon, ProgressRing } from '../../components'
import { countDoneItems } from './taskLabels'

type Props = { task: TaskResponse }

export function TaskProgressRing({ task }: Props) {
  if (task.status === 'done') {
    return (
      <ProgressRing value={1} total={1} color="success">
        <Icon name="check" size={22} color="success" />
      </ProgressRing>
    )
  }
  return (
    <ProgressRing value={countDoneItems(task)} total={task.items.length}>
      <Icon name={task.items.length > 0 ? 'format-list-checks' : 'flag-outline'} size={20} />
    </ProgressRing>
  )
}
