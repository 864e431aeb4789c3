import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { EmptyState, IconButton, Text } from '../../components'
import { usePlatformServices } from '../../platform/PlatformServicesContext'
import { useIsOnline } from '../../redux/connectivity'
import { radii, spacing, useStyles, useTheme, type Theme } from '../../theme'
import { RESULT_MIN_HEIGHT } from './ScanResultPanel'
import { useDistinctScans } from './useDistinctScans'
import type { Scan } from './useTicketScan'

const VIEWFINDER_CORNERS =
  'M2 20V8q0-6 6-6h12M80 2h12q6 0 6 6v12M98 80v12q0 6-6 6H80M20 98H8q-6 0-6-6V80'

type Props = {
  isCardsOnly?: boolean
  isPermitted: boolean
  scan: Scan | null
  onScan: (code: string) => Promise<void>
}

export function CameraScanner({ isCardsOnly, isPermitted, scan, onScan }: Props) {
  const { t } = useTranslation('scanner')
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { ScannerView } = usePlatformServices().codeScanner
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const handleCode = useDistinctScans(onScan)
  const [isTorchOn, setIsTorchOn] = useState(false)

  if (!isOnline) {
    return (
      <ScrollView>
        <EmptyState
          icon="cloud-off-outline"
          title={t('offline.title')}
          message={t(isCardsOnly ? 'cards.offline' : 'offline.message')}
        />
      </ScrollView>
    )
  }
  return (
    <View style={styles.container}>
      <View style={styles.camera}>
        {isPermitted && isFocused && (
          <ScannerView isTorchOn={isTorchOn} onScan={handleCode} style={StyleSheet.absoluteFill} />
        )}
        <View aria-hidden style={styles.viewfinder}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_CORNERS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color="onHeader"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torchButton}
        />
      </View>
      {scan === null && (
        <View accessible style={styles.instructions}>
          <Text variant="subtitle" align="center">
            {t('camera.ready')}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t(isCardsOnly ? 'cards.instructions' : 'camera.instructions')}
          </Text>
        </View>
      )}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
    camera: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.headerSurface,
    },
    viewfinder: { width: '60%', height: '75%', pointerEvents: 'none' },
    torchButton: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.backdrop,
    },
    instructions: {
      minHeight: RESULT_MIN_HEIGHT,
      justifyContent: 'center',
      gap: spacing.xs,
      marginTop: spacing.md,
    },
  })
}
