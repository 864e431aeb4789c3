import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import type { ClassSession } from '../../api/generated'
import { Avatar, Row, TagList, Text, Touchable } from '../../components'
import { abbreviateName, formatTimeRange, joinDetails } from '../../formatting'
import { i18n } from '../../i18n'
import { spacing, useHasLargeText, useIsCompactLayout } from '../../theme'
import { ClassRowButton } from '../../offerings/classes/ClassRowButton'
import type { ClassAction } from '../../offerings/classes/ClassActionSheet'
import { listRowTags } from '../../offerings/classes/classTags'
import { FavoriteStar } from './FavoriteStar'

type Props = {
  classSession: ClassSession
  showBranch: boolean
  onAction: (action: ClassAction) => void
}

function formatInstructor({ instructor, regularInstructor }: ClassSession): string | null {
  const name = instructor && abbreviateName(instructor)
  if (!regularInstructor) return name
  return i18n.t('classes:substitute.names', {
    name,
    regularName: abbreviateName(regularInstructor),
  })
}

export function ClassRow({ classSession, showBranch, onAction }: Props) {
  const navigation = useNavigation()
  const isCompact = useIsCompactLayout()
  const hasLargeText = useHasLargeText()
  const { id, title, instructor, room, branch, startsAt, endsAt } = classSession
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ClassDetail', { classId: id })}
        style={styles.summary}>
        {!isCompact && <Avatar name={instructor ?? title} />}
        <View style={styles.details}>
          <Text variant="bodySmallMedium">
            {formatTimeRange(startsAt, endsAt, branch.timezone)}
          </Text>
          <View style={styles.line}>
            <Text variant="heading" style={styles.shrink}>
              {title}
            </Text>
            {classSession.isFavorite && <FavoriteStar size={16} />}
          </View>
          <View style={styles.line}>
            {classSession.isInstructorFavorite && <FavoriteStar size={13} />}
            <Text variant="caption" color="textSecondary" style={styles.shrink}>
              {joinDetails(formatInstructor(classSession), room, showBranch && branch.name)}
            </Text>
          </View>
          <TagList tags={listRowTags(classSession)} />
        </View>
      </Touchable>
      <View style={hasLargeText ? styles.wrappedAction : styles.action}>
        <ClassRowButton classSession={classSession} onAction={onAction} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  action: { maxWidth: '45%' },
  wrappedAction: { width: '100%' },
})
