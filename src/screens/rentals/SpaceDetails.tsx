import { useNavigation } from '@react-navigation/native'
import { skipToken } from '@reduxjs/toolkit/query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGetRentalQuoteQuery, type SpaceDetail } from '../../api/generated'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { ArrearsNotice } from '../../checkout/dues/ArrearsNotice'
import { Button, ScreenFooter, ScrollContent, Text, useOfflineReason } from '../../components'
import { formatPrice, type CalendarDate } from '../../formatting'
import { spacing, useIsCompactLayout } from '../../theme'
import { ChargeNote } from './ChargeNote'
import { SlotPicker } from './SlotPicker'
import { SpaceSummary } from './SpaceSummary'
import { useSlotSelection } from './useSlotSelection'

type Props = { space: SpaceDetail; initialDate?: CalendarDate; onRefresh: () => unknown }

export function SpaceDetails({ space, initialDate, onRefresh }: Props) {
  const { t } = useTranslation(['rentals', 'common'])
  const navigation = useNavigation()
  const offlineReason = useOfflineReason()
  const isCompact = useIsCompactLayout()
  const selection = useSlotSelection(space, null, initialDate)
  const { time, timeLabel } = selection
  const { currentData: quote } = useGetRentalQuoteQuery(
    time ? { id: space.id, ...time } : skipToken,
  )
  const summaryValue = quote
    ? formatPrice(quote.totalCents, space.branch.currency)
    : t('hourCount', { count: selection.selectedSlots.length })

  return (
    <>
      <ScrollContent onRefresh={() => Promise.all([onRefresh(), selection.dayQuery.refetch()])}>
        <CategoryArtwork category={space.category} height={isCompact ? 64 : 120} />
        <View style={styles.summary}>
          <SpaceSummary space={space} />
          {space.description !== '' && <Text variant="bodySmall">{space.description}</Text>}
        </View>
        <ArrearsNotice reasons={[{ reasonCode: space.requestDisabledCode }]} />
        <SlotPicker space={space} selection={selection} />
        <View style={styles.note}>
          {space.hourlyCents > 0 && <ChargeNote isInstant={space.isApprovedInstantly} />}
        </View>
      </ScrollContent>
      <ScreenFooter summary={timeLabel ? { label: timeLabel, value: summaryValue } : undefined}>
        <Button
          label={time ? t('common:continue') : t('slots.chooseTime')}
          disabled={!time}
          disabledReason={space.requestDisabledReason ?? offlineReason}
          onPress={() =>
            time && navigation.navigate('RentalRequest', { spaceId: space.id, ...time })
          }
        />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  note: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
})
