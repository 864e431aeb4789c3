import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { PickupAdultResponse } from '../../../api/generated'
import { BottomSheet, Button, Notice, RadioRow } from '../../../components'
import { spacing } from '../../../theme'

type Props = {
  visible: boolean
  childName: string
  adults: PickupAdultResponse[]
  onConfirm: (adult: PickupAdultResponse) => void
  onClose: () => void
}

export function PickupSheet({ visible, childName, adults, onConfirm, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const [selectedId, setSelectedId] = useState<string>()
  const selectedAdult = adults.find(({ id }) => id === selectedId)

  function confirmSelection() {
    if (selectedAdult) onConfirm(selectedAdult)
    // Disables the button, so that a second tap while the sheet closes records nothing.
    setSelectedId(undefined)
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('pickup.record')}
      subtitle={t('pickup.question', { name: childName })}
      onClose={onClose}
      footer={
        <Button
          label={t('pickup.confirm')}
          caption={t('pickup.notifies')}
          disabledReason={selectedAdult ? null : t('pickup.chooseAdult')}
          onPress={confirmSelection}
        />
      }>
      {adults.map(({ id, name, relationship }) => (
        <RadioRow
          key={id}
          label={name}
          description={relationship ?? t('pickup.householdHead')}
          selected={id === selectedId}
          onPress={() => setSelectedId(id)}
        />
      ))}
      <Notice
        tone="warning"
        message={t('pickup.unlisted', { name: childName })}
        style={styles.notice}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
})
