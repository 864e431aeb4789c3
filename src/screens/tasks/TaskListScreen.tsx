import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type TaskStatus } from '../../api/generated'
import { useTaskPagesInfiniteQuery } from '../../api/infiniteEndpoints'
import { useInfiniteList } from '../../api/useInfiniteList'
import {
  EmptyState,
  Header,
  HeaderTabs,
  ListRow,
  ListSkeleton,
  QueryList,
  Screen,
} from '../../components'
import { formatRelativeDay, formatTime, joinDetails } from '../../formatting'
import { formatItemProgress, listTaskTags } from './taskLabels'
import { TaskProgressRing } from './TaskProgressRing'

const STATUSES: TaskStatus[] = ['open', 'done']

export function TaskListScreen() {
  const { t } = useTranslation('tasks')
  const navigation = useNavigation()
  const [status, setStatus] = useState<TaskStatus>('open')
  const query = useInfiniteList(useTaskPagesInfiniteQuery({ status }))
  const otherStatus = status === 'open' ? 'done' : 'open'
  return (
    <Screen
      header={
        <>
          <Header title={t('list.title')} />
          <HeaderTabs
            tabs={STATUSES.map((key) => ({ key, label: t(`list.tabs.${key}`) }))}
            selectedKey={status}
            onSelect={setStatus}
          />
        </>
      }>
      <QueryList
        query={query}
        skeleton={<ListSkeleton leading="avatar" />}
        getItems={(tasks) => tasks}
        getKey={(task) => task.id}
        getSectionTitle={(task) => formatRelativeDay(task.dueAt, task.timezone)}
        renderItem={(task) => (
          <ListRow
            chevron
            leading={<TaskProgressRing task={task} />}
            title={task.title}
            titleVariant="heading"
            subtitle={joinDetails(
              t('list.due', { time: formatTime(task.dueAt, task.timezone) }),
              formatItemProgress(task),
            )}
            tags={listTaskTags(task)}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          />
        )}
        empty={
          <EmptyState
            icon="format-list-checks"
            message={t(`list.empty.${status}`)}
            action={{ label: t(`list.show.${otherStatus}`), onPress: () => setStatus(otherStatus) }}
          />
        }
      />
    </Screen>
  )
}
