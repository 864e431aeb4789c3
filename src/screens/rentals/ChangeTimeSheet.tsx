import { useTranslation } from 'react-i18next'

import type { SpaceDetail } from '../../api/generated'
import { BottomSheet, Button } from '../../components'
import type { RentalTime } from './rentalTime'
import { SlotPicker } from './SlotPicker'
import { useSlotSelection } from './useSlotSelection'

type Props = {
  space: SpaceDetail
  initialTime: RentalTime
  onSelect: (time: RentalTime) => void
  onClose: () => void
}

export function ChangeTimeSheet({ space, initialTime, onSelect, onClose }: Props) {
  const { t } = useTranslation('rentals')
  const selection = useSlotSelection(space, initialTime)
  const { time, timeLabel } = selection
  return (
    <BottomSheet
      visible
      title={t('form.changeTime')}
      subtitle={space.name}
      onClose={onClose}
      footer={
        <Button
          label={timeLabel ? t('form.useTime', { time: timeLabel }) : t('slots.chooseTime')}
          disabled={!time}
          onPress={() => time && onSelect(time)}
        />
      }>
      <SlotPicker space={space} selection={selection} />
    </BottomSheet>
  )
}
