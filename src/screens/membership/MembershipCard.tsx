import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { MembershipResponse } from '../../api/generated'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { MembershipStatusTag, Text } from '../../components'
import { formatCalendarDate, joinDetails } from '../../formatting'
import { palette, radii, spacing, useStyles, type Theme } from '../../theme'

const LANE_COLOR = 'rgba(255, 255, 255, 0.16)'
// Keeps the text off the accent lane in the card's lower corner.
const ARTWORK_INSET = 56

type Props = { membership: MembershipResponse }

export function MembershipCard({ membership }: Props) {
  const { t } = useTranslation('membership')
  const styles = useStyles(createStyles)
  const { memberSince, hasStarted } = membership

  function describeStart(date: string): string {
    return hasStarted
      ? t('memberSince', { year: formatCalendarDate(date, 'year') })
      : t('startsOn', { date: formatCalendarDate(date, 'short') })
  }

  return (
    <View style={styles.band}>
      <View style={styles.card}>
        <TrackArtwork variant="card" laneColor={LANE_COLOR} />
        <View style={styles.heading}>
          <Text role="heading" variant="title" color="onHeader">
            {membership.typeName}
          </Text>
          {hasStarted && <MembershipStatusTag status={membership.status} />}
        </View>
        <Text variant="bodySmall" color="onHeader" style={styles.details}>
          {joinDetails(membership.branchName, memberSince && describeStart(memberSince))}
        </Text>
        <Text variant="bodySmall" color="onHeader" style={styles.names}>
          {membership.coveredNames.join(', ')}
        </Text>
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    band: { padding: spacing.gutter, paddingTop: spacing.xs, backgroundColor: colors.header },
    card: {
      padding: spacing.gutter,
      borderRadius: 2 * radii.card,
      overflow: 'hidden',
      backgroundColor: palette.blue.fill,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    details: { marginTop: spacing.xxs },
    names: { marginTop: spacing.xl, marginRight: ARTWORK_INSET },
  })
}
