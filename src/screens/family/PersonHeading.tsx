import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PersonDetailResponse } from '../../api/generated'
import { Avatar, Text } from '../../components'
import { formatCalendarDate, formatFullName, joinDetails } from '../../formatting'
import { spacing, useIsCompactLayout } from '../../theme'

type Props = { person: PersonDetailResponse }

export function PersonHeading({ person }: Props) {
  const { t } = useTranslation('family')
  const isCompact = useIsCompactLayout()
  return (
    <View style={styles.heading}>
      <Avatar
        name={person.firstName}
        colorIndex={person.colorIndex}
        photoUri={person.photoUri}
        size={isCompact ? 56 : 68}
      />
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'title' : 'headline'}>
          {formatFullName(person)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(
            t(`relationships.${person.relationship}`),
            t('age', { count: person.age }),
            t('born', { date: formatCalendarDate(person.dateOfBirth) }),
          )}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
})
