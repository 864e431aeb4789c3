import { StyleSheet, View } from 'react-native'

import { ArtworkThumbnail } from '../../assets/artwork/ArtworkThumbnail'
import { Row, Tag, Text } from '../../components'
import { formatAgeRange, formatDateRange, joinDetails } from '../../formatting'
import { spacing, useHasLargeText } from '../../theme'
import { describeListing } from '../describeListing'
import type { Offering } from '../Offering'
import { formatSchedule, formatWeekdays, formatWeeklyTimes } from '../scheduleText'
import { getListTag } from './getListTag'
import { useOpenOffering } from './useOpenOffering'
import { useOtherBranchName } from './useOtherBranchName'

type Props = { program: Offering; personId?: string }

export function ProgramRow({ program, personId }: Props) {
  const openOffering = useOpenOffering()
  const hasLargeText = useHasLargeText()
  const { category, motif, photoUrl, group, branch, startsAt, endsAt } = program
  const branchName = useOtherBranchName(branch)
  const meetsOnce = !group && program.meetingCount === 1
  const weeklyTimes = group
    ? formatWeekdays(group.weekdays)
    : formatWeeklyTimes(program.meetingPatterns)

  return (
    <Row onPress={() => openOffering(program)} style={styles.row}>
      {!hasLargeText && <ArtworkThumbnail category={category} motif={motif} photoUrl={photoUrl} />}
      <View style={styles.details}>
        <Text variant="heading">{program.title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatAgeRange(program),
            meetsOnce ? formatSchedule(program) : weeklyTimes,
            branchName,
          )}
        </Text>
        <View style={styles.footer}>
          <Text variant="bodySmallMedium" style={styles.price}>
            {describeListing(program).price}
            {!meetsOnce && (
              <Text variant="caption" color="textSecondary">
                {` · ${formatDateRange(startsAt, endsAt, branch.timezone)}`}
              </Text>
            )}
          </Text>
          <Tag {...getListTag(program, personId)} />
        </View>
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  details: { flex: 1, gap: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  price: { flexShrink: 1 },
})
