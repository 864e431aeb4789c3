import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { RentalSlot } from '../../api/generated'
import { Text, Touchable } from '../../components'
import { formatTime } from '../../formatting'
import { radii, spacing, useStyles, type Theme } from '../../theme'

export const SLOT_HEIGHT = 46

type Props = { slot: RentalSlot; selected: boolean; timeZone: string; onPress: () => void }

export function SlotButton({ slot, selected, timeZone, onPress }: Props) {
  const { t } = useTranslation('rentals')
  const styles = useStyles(createStyles)
  const time = formatTime(slot.startsAt, timeZone).replace(':00', '')
  return (
    <Touchable
      role="checkbox"
      aria-label={slot.isFree ? time : t('slots.unavailable', { time })}
      aria-checked={selected}
      disabled={!slot.isFree}
      onPress={onPress}
      style={[styles.slot, selected && styles.selected, !slot.isFree && styles.unavailable]}>
      <Text
        variant="bodySmallMedium"
        color={selected ? 'onPrimary' : 'text'}
        align="center"
        style={!slot.isFree && styles.unavailableLabel}>
        {time}
      </Text>
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    slot: {
      minHeight: SLOT_HEIGHT,
      justifyContent: 'center',
      padding: spacing.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    unavailable: { borderColor: colors.surface, backgroundColor: colors.surface },
    unavailableLabel: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  })
}
