import { useTranslation } from 'react-i18next'

import { EmptyState, Header, Screen } from '../../components'
import { CameraScanner } from './CameraScanner'
import { ScanResultPanel } from './ScanResultPanel'
import { useCameraPermission } from './useCameraPermission'
import { useTicketScan } from './useTicketScan'

export function CardScannerScreen() {
  const { t } = useTranslation('scanner')
  const { permission, openSettings } = useCameraPermission()
  const { scan, scanCode, retryScan, clearScan } = useTicketScan()
  const isCameraDenied = permission === 'denied'
  return (
    <Screen
      scrollable={isCameraDenied}
      offlineMessage={t('offline.banner')}
      header={<Header title={t('cards.title')} />}>
      {isCameraDenied ? (
        <EmptyState
          icon="camera-off-outline"
          title={t('cards.deniedTitle')}
          message={t('cards.denied')}
          action={{ label: t('camera.openSettings'), onPress: openSettings }}
        />
      ) : (
        <CameraScanner
          isCardsOnly
          isPermitted={permission === 'granted'}
          scan={scan}
          onScan={scanCode}
        />
      )}
      {scan && <ScanResultPanel scan={scan} onRetry={retryScan} onClose={clearScan} />}
    </Screen>
  )
}
