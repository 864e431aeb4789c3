import type { TaskResponse } from '../../api/generated'
import type { TagProps } from '../../components'
import { i18n } from '../../i18n'

export function countDoneItems(task: TaskResponse): number {
  return task.items.filter((item) => item.done).length
}

/** "2 of 5 done", or null for a task without items. */
export function formatItemProgress(task: TaskResponse): string | null {
  const total = task.items.length
  return total > 0 ? i18n.t('progress', { ns: 'tasks', done: countDoneItems(task), total }) : null
}

export function listTaskTags(task: TaskResponse): TagProps[] {
  const label = i18n.t('overdue', { ns: 'tasks' })
  return task.isOverdue ? [{ label, tone: 'error', icon: 'alert-circle-outline' }] : []
}
