import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { TaskResponse } from '../../api/generated'
import { ListRow, Notice, Text } from '../../components'
import { formatDateTime, formatDeadline } from '../../formatting'
import { spacing } from '../../theme'
import { listTaskTags } from './taskLabels'
import { TaskProgressRing } from './TaskProgressRing'

type Props = { task: TaskResponse }

export function TaskSummary({ task }: Props) {
  const { t } = useTranslation('tasks')
  const { title, description, dueAt, completedAt, timezone } = task
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <ListRow
        flush
        leading={<TaskProgressRing task={task} />}
        title={t('detail.due', { time: formatDateTime(dueAt, timezone) })}
        tags={listTaskTags(task)}
      />
      {description ? <Text selectable>{description}</Text> : null}
      {completedAt ? (
        <Notice
          tone="success"
          message={t('detail.completedAt', { time: formatDeadline(completedAt, timezone) })}
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.sm },
})
