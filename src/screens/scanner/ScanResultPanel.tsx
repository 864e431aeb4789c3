import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  Avatar,
  Button,
  Icon,
  IconButton,
  Text,
  useAnnouncement,
  useOfflineReason,
  type IconName,
} from '../../components'
import { joinDetails } from '../../formatting'
import { radii, spacing, useIsCompactLayout, useTheme, type ColorName } from '../../theme'
import { describeScan, getDisplayedResult, type DisplayedResult } from './describeScan'
import type { Scan } from './useTicketScan'

type Appearance = { icon: IconName; background: ColorName; foreground: ColorName }

const APPEARANCES: Record<DisplayedResult, Appearance> = {
  admitted: { icon: 'check-circle', background: 'success', foreground: 'onPrimary' },
  checked_in: { icon: 'account-check', background: 'success', foreground: 'onPrimary' },
  checked_in_with_alert: { icon: 'account-alert', background: 'accent', foreground: 'onAccent' },
  denied: { icon: 'account-cancel', background: 'error', foreground: 'onPrimary' },
  already_scanned: { icon: 'history', background: 'accent', foreground: 'onAccent' },
  cancelled: { icon: 'close-circle', background: 'error', foreground: 'onPrimary' },
  wrong_event: { icon: 'calendar-remove', background: 'error', foreground: 'onPrimary' },
  unknown_card: { icon: 'help-circle', background: 'error', foreground: 'onPrimary' },
  unknown_code: { icon: 'help-circle', background: 'error', foreground: 'onPrimary' },
  pending: { icon: 'timer-sand', background: 'surface', foreground: 'text' },
  failed: { icon: 'cloud-alert-outline', background: 'surface', foreground: 'text' },
}

/** Shared with the camera's instructions, so that a result does not resize the camera. */
export const RESULT_MIN_HEIGHT = 104

type Props = { scan: Scan; onRetry?: () => void; onClose: () => void }

export function ScanResultPanel({ scan, onRetry, onClose }: Props) {
  const { t } = useTranslation('scanner')
  const { colors } = useTheme()
  const isCompact = useIsCompactLayout()
  const offlineReason = useOfflineReason()
  const result = getDisplayedResult(scan)
  const { ticket, checkIn } = scan.status === 'answered' ? scan.response : {}
  const holderName = (ticket ?? checkIn)?.holderName
  const { icon, background, foreground } = APPEARANCES[result]
  const title = t(`results.${result}`)
  const description = describeScan(scan, t)
  useAnnouncement(
    scan.status === 'pending' ? undefined : joinDetails(title, holderName, description),
  )

  const details = (
    <View>
      {holderName ? (
        <Text variant="bodyMedium" color={foreground}>
          {holderName}
        </Text>
      ) : null}
      <Text variant="bodySmall" color={foreground}>
        {description}
      </Text>
    </View>
  )

  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.row}>
          {checkIn?.photoUri ? (
            <Avatar name={checkIn.holderName} photoUri={checkIn.photoUri} size={64} />
          ) : (
            <Icon name={icon} size={isCompact ? 28 : 44} color={foreground} />
          )}
          <View style={styles.texts}>
            <Text
              role="heading"
              variant={isCompact ? 'heading' : 'title'}
              color={foreground}
              style={styles.title}>
              {title}
            </Text>
            {!isCompact && details}
          </View>
        </View>
        {isCompact && details}
        {scan.status === 'failed' && onRetry && (
          <Button
            label={t('checkAgain')}
            disabledReason={offlineReason}
            onPress={onRetry}
            style={styles.retryButton}
          />
        )}
      </ScrollView>
      {scan.status !== 'pending' && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          color={foreground}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '65%',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    minHeight: RESULT_MIN_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  title: { marginRight: spacing.xl + spacing.sm, textTransform: 'uppercase' },
  retryButton: { alignSelf: 'stretch', marginTop: spacing.sm },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
