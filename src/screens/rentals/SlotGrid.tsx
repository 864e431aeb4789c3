import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import type { RentalSlot } from '../../api/generated'
import { Skeleton, SkeletonBlock } from '../../components'
import { spacing, useHasLargeText } from '../../theme'
import { SLOT_HEIGHT, SlotButton } from './SlotButton'

const SKELETON_SLOT_COUNT = 12

type Props = {
  slots: RentalSlot[]
  selectedSlots: RentalSlot[]
  timeZone: string
  onPress: (slot: RentalSlot) => void
}

/** Three columns, or two when the text is large. */
function useCellStyle(): ViewStyle {
  const hasLargeText = useHasLargeText()
  return { width: hasLargeText ? '50%' : '33.33%', padding: spacing.xs }
}

export function SlotGrid({ slots, selectedSlots, timeZone, onPress }: Props) {
  const { t } = useTranslation('rentals')
  const cellStyle = useCellStyle()
  return (
    <View role="group" aria-label={t('slots.title')} style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.startsAt} style={cellStyle}>
          <SlotButton
            slot={slot}
            selected={selectedSlots.includes(slot)}
            timeZone={timeZone}
            onPress={() => onPress(slot)}
          />
        </View>
      ))}
    </View>
  )
}

export function SlotGridSkeleton() {
  const cellStyle = useCellStyle()
  return (
    <Skeleton>
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
          <View key={index} style={cellStyle}>
            <SkeletonBlock height={SLOT_HEIGHT} />
          </View>
        ))}
      </View>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
})
