import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useGetScannerEventQuery } from '../../api/generated'
import { Header, HeaderTabs, Notice, QueryView, Screen } from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { spacing } from '../../theme'
import { AdmissionCount } from './AdmissionCount'
import { CameraScanner } from './CameraScanner'
import { CameraSkeleton } from './CameraSkeleton'
import { ScanResultPanel } from './ScanResultPanel'
import { TicketSearch } from './TicketSearch'
import { useCameraPermission } from './useCameraPermission'
import { useTicketScan } from './useTicketScan'

const MODES = ['camera', 'search'] as const

// Polling adds the admissions at other entrances to the count.
const COUNT_POLLING_INTERVAL_MS = 10_000

export function ScannerScreen({ route }: ScreenProps<'Scanner'>) {
  const { eventId } = route.params
  const { t } = useTranslation('scanner')
  const query = useGetScannerEventQuery(
    { id: eventId },
    { pollingInterval: COUNT_POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  )
  const { permission, openSettings } = useCameraPermission()
  const { scan, scanCode, retryScan, clearScan } = useTicketScan(eventId)
  const [mode, setMode] = useState<(typeof MODES)[number]>('camera')
  const isCameraDenied = permission === 'denied'

  const permissionNotice = isCameraDenied && (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message={t('camera.denied')}
      action={{ label: t('camera.openSettings'), onPress: openSettings }}
      style={styles.notice}
    />
  )

  return (
    <Screen
      offlineMessage={t('offline.banner')}
      header={
        <>
          <Header title={t('title')}>
            {query.currentData && <AdmissionCount event={query.currentData} />}
          </Header>
          {query.currentData && !isCameraDenied && (
            <HeaderTabs
              tabs={MODES.map((key) => ({ key, label: t(`modes.${key}`) }))}
              selectedKey={mode}
              onSelect={setMode}
            />
          )}
        </>
      }>
      <QueryView query={query} skeleton={<CameraSkeleton />}>
        {(event) =>
          mode === 'search' || isCameraDenied ? (
            <TicketSearch
              event={event}
              header={permissionNotice}
              scan={scan}
              onAdmit={scanCode}
              onFocus={clearScan}
            />
          ) : (
            <CameraScanner isPermitted={permission === 'granted'} scan={scan} onScan={scanCode} />
          )
        }
      </QueryView>
      {scan && <ScanResultPanel scan={scan} onRetry={retryScan} onClose={clearScan} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
})
