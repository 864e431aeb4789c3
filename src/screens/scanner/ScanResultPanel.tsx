import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import type { ScanOutcome } from '../../api/generated'
import {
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
import { describeScan } from './describeScan'
import type { Scan } from './useTicketScan'

type Appearance = { icon: IconName; background: ColorName; foreground: ColorName }

const APPEARANCES: Record<ScanOutcome | 'pending' | 'failed', Appearance> = {
  admitted: { icon: 'check-circle', background: 'success', foreground: 'onPrimary' },
  already_scanned: { icon: 'history', background: 'accent', foreground: 'onAccent' },
  cancelled: { icon: 'close-circle', background: 'error', foreground: 'onPrimary' },
  wrong_event: { icon: 'calendar-remove', background: 'error', foreground: 'onPrimary' },
  unknown_code: { icon: 'help-circle', background: 'error', foreground: 'onPrimary' },
  pending: { icon: 'timer-sand', background: 'surface', foreground: 'text' },
  failed: { icon: 'cloud-alert-outline', background: 'surface', foreground: 'text' },
}

type Props = { scan: Scan; onRetry?: () => void; onClose: () => void }

export function ScanResultPanel({ scan, onRetry, onClose }: Props) {
  const { t } = useTranslation('scanner')
  const { colors } = useTheme()
  const isCompact = useIsCompactLayout()
  const offlineReason = useOfflineReason()
  const result = scan.status === 'answered' ? scan.response.outcome : scan.status
  const holderName = scan.status === 'answered' ? scan.response.ticket?.holderName : undefined
  const { icon, background, foreground } = APPEARANCES[result]
  const title = t(`results.${result}`)
  const description = describeScan(scan, t)
  useAnnouncement(
    scan.status === 'pending' ? undefined : joinDetails(title, holderName, description),
  )

  return (
    <View style={[styles.panel, { backgroundColor: colors[background] }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name={icon} size={isCompact ? 40 : 56} color={foreground} />
        <Text
          role="heading"
          variant="headline"
          color={foreground}
          align="center"
          style={styles.title}>
          {title}
        </Text>
        {holderName ? (
          <Text variant="subtitle" color={foreground} align="center">
            {holderName}
          </Text>
        ) : null}
        <Text color={foreground} align="center">
          {description}
        </Text>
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
  // The minimum height keeps the camera the same size from one result to the next.
  content: {
    minHeight: 216,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  title: { textTransform: 'uppercase' },
  retryButton: { alignSelf: 'stretch', marginTop: spacing.sm },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
