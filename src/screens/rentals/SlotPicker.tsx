import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { RentalDay, SpaceDetail } from '../../api/generated'
import { Button, DayStrip, Notice, QueryView, Text } from '../../components'
import { formatCalendarDate, joinDetails } from '../../formatting'
import { spacing } from '../../theme'
import { SectionPicker } from './SectionPicker'
import { SlotGrid, SlotGridSkeleton } from './SlotGrid'
import type { SlotSelection } from './useSlotSelection'

type Props = { space: SpaceDetail; selection: SlotSelection }

export function SlotPicker({ space, selection }: Props) {
  const { t } = useTranslation('rentals')
  const { nextFreeDate } = selection

  function renderSlots(day: RentalDay) {
    return (
      <>
        <Text variant="caption" color="textSecondary">
          {t('slots.hint')}
        </Text>
        <SlotGrid
          slots={day.slots}
          selectedSlots={selection.selectedSlots}
          timeZone={space.branch.timezone}
          onPress={selection.pressSlot}
        />
      </>
    )
  }

  function renderUnavailableDay(day: RentalDay) {
    return (
      <>
        {day.closureReasons.length === 0 && (
          <Notice
            icon="calendar-remove-outline"
            message={t(day.slots.length > 0 ? 'slots.noneFree' : 'slots.notOpen')}
          />
        )}
        {nextFreeDate && (
          <Button
            variant="outline"
            label={t('slots.nextFreeDay', {
              date: formatCalendarDate(nextFreeDate, 'weekdayShort'),
            })}
            onPress={() => selection.selectDate(nextFreeDate)}
          />
        )}
      </>
    )
  }

  return (
    <View>
      <DayStrip
        selectedDate={selection.date}
        minDate={selection.today}
        maxDate={space.lastRentalDate}
        marks={{ dates: selection.freeDates, label: t('slots.dayHasFree') }}
        onSelectDate={selection.selectDate}
        onChangeMonth={selection.setVisibleMonth}
      />
      <View style={styles.content}>
        <SectionPicker
          space={space}
          sectionCount={selection.sectionCount}
          onChange={selection.setSectionCount}
        />
        <QueryView query={selection.dayQuery} skeleton={<SlotGridSkeleton />}>
          {(day) => (
            <>
              {day.closureReasons.length > 0 && (
                <Notice
                  tone="warning"
                  message={t('slots.closure', { reason: joinDetails(...day.closureReasons) })}
                />
              )}
              {day.slots.some(({ isFree }) => isFree)
                ? renderSlots(day)
                : renderUnavailableDay(day)}
            </>
          )}
        </QueryView>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
})
