import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RosterPerson, SessionResponse } from '../../../api/generated'
import { Avatar, Icon, Tag, Text, Touchable } from '../../../components'
import { formatFullName, formatTime, joinDetails } from '../../../formatting'
import { markPersons } from '../../../redux/attendance/actions'
import { selectSafetySheet } from '../../../redux/attendance/selectors'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { MIN_TOUCH_TARGET, spacing, useStyles, type Theme } from '../../../theme'
import { MarkSelector } from './MarkSelector'
import { usePersonAttendance } from './usePersonAttendance'

type Props = { session: SessionResponse; person: RosterPerson; isReadOnly: boolean }

/** Selects its own mark from the store, so that marking one person renders no other row. */
export const RosterRow = memo(function RosterRow({ session, person, isReadOnly }: Props) {
  const { t } = useTranslation('attendance')
  const styles = useStyles(createStyles)
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { mark, isQueued, pickedUpAt, pickupAdultName } = usePersonAttendance(session.id, person.id)
  const hasHealthAlert = useAppSelector(
    (state) => selectSafetySheet(state, session.id, person.id)?.hasHealthAlert ?? false,
  )
  const name = formatFullName(person)
  const pickupSummary =
    pickedUpAt &&
    joinDetails(
      t('pickup.pickedUpBy', { name: pickupAdultName }),
      formatTime(pickedUpAt, session.timezone),
    )

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinDetails(
          name,
          hasHealthAlert && t('safety.healthAlert'),
          pickupSummary,
          isQueued && t('sync.waiting'),
        )}
        accessibilityHint={t('safety.openHint')}
        onPress={() =>
          navigation.navigate('SafetySheet', { sessionId: session.id, personId: person.id })
        }
        style={styles.person}>
        <Avatar name={name} size={28} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <Text variant="heading" style={styles.name}>
              {name}
            </Text>
            {hasHealthAlert && (
              <Tag tone="error" icon="alert-circle-outline" label={t('safety.healthAlert')} />
            )}
          </View>
          {pickupSummary ? (
            <Text variant="caption" color="textSecondary">
              {pickupSummary}
            </Text>
          ) : null}
        </View>
        <Icon
          name={isQueued ? 'cloud-sync-outline' : 'chevron-right'}
          color={isQueued ? 'warning' : 'textSecondary'}
          size={20}
        />
      </Touchable>
      <MarkSelector
        personName={name}
        value={mark}
        disabled={isReadOnly}
        onChange={(newMark) => dispatch(markPersons(session, [person], newMark))}
      />
    </View>
  )
})

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.separator,
    },
    person: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    details: { flex: 1 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    name: { flexShrink: 1 },
  })
}
