import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SessionResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  Icon,
  Text,
  useAnnouncement,
  useExternalApps,
} from '../../../components'
import { recordPickups } from '../../../redux/attendance/actions'
import { useAppDispatch } from '../../../redux/hooks'
import { radii, spacing, useTheme } from '../../../theme'
import { PromptSheet } from '../PromptSheet'
import { useFirstContact } from './useFirstContact'
import type { DeniedPickup } from './usePickupRelease'

type Props = {
  session: SessionResponse
  /** `adultName` is empty for an adult who was never on the list. */
  deniedPickup: DeniedPickup
  onRecorded: () => void
  onClose: () => void
}

/** Warns against releasing `person`, and records a flagged pickup if they have already left. */
export function StopSheet({
  session,
  deniedPickup: { person, adultName },
  onRecorded,
  onClose,
}: Props) {
  const { t } = useTranslation('attendance')
  const { colors } = useTheme()
  const dispatch = useAppDispatch()
  const { callPhone } = useExternalApps()
  const contact = useFirstContact(session.id, person.id)
  const [hasLeft, setHasLeft] = useState(false)
  const name = person.firstName
  const headline = t('stop.headline', { name })
  useAnnouncement(headline)

  function recordFlaggedPickup(enteredName: string) {
    dispatch(recordPickups(session, [{ person, adult: { name: enteredName } }]))
    onRecorded()
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('stop.title')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('stop.back')} onPress={onClose} />}>
      <View accessible role="alert" style={[styles.panel, { backgroundColor: colors.error }]}>
        <Icon name="hand-back-right" size={56} color="onPrimary" />
        <Text variant="headline" color="onPrimary" align="center">
          {headline}
        </Text>
        <Text variant="bodyMedium" color="onPrimary" align="center">
          {adultName
            ? t('stop.notAllowed', { adult: adultName, name })
            : t('stop.unlisted', { name })}
        </Text>
        <Text color="onPrimary" align="center">
          {t('stop.instruction', { name })}
        </Text>
      </View>
      <Button
        icon="phone"
        label={t('stop.call', { name: contact.name })}
        onPress={() => callPhone(contact.phone)}
      />
      <Button
        variant="link"
        label={t('unlisted.open', { name })}
        onPress={() => setHasLeft(true)}
      />
      {hasLeft && (
        <PromptSheet
          destructive
          title={t('unlisted.title', { name })}
          message={t('unlisted.message')}
          fieldLabel={t('unlisted.field')}
          initialText={adultName}
          maxLength={requestLimits.MarkInput.pickupAdultName.maxLength}
          confirmLabel={t('unlisted.confirm')}
          onConfirm={recordFlaggedPickup}
          onClose={() => setHasLeft(false)}
        />
      )}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, borderRadius: radii.card },
})
