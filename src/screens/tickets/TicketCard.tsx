import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { PassCard } from '../../components'
import { formatDateTime, joinDetails } from '../../formatting'
import { spacing } from '../../theme'
import type { TicketPass } from './ticketPasses'

type Props = { pass: TicketPass }

/** Below this window height the card shrinks, so that the code shows without scrolling. */
const MIN_REGULAR_HEIGHT = 700

export function TicketCard({ pass }: Props) {
  const { t } = useTranslation('tickets')
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_HEIGHT
  const { code, scannedAt, holder, ticketNumber, ticketCount, registration } = pass
  const { title, category, startsAt, meetings, branch } = registration
  const scanTime = scannedAt && formatDateTime(scannedAt, branch.timezone)
  return (
    <PassCard
      cover={<CategoryArtwork category={category} height={isShortWindow ? 24 : 72} />}
      title={title}
      subtitle={joinDetails(
        formatDateTime(startsAt, branch.timezone),
        meetings[0].room,
        branch.name,
      )}
      holder={holder}
      caption={t('position', { number: ticketNumber, total: ticketCount })}
      tag={
        scanTime
          ? { label: t('scanned', { time: scanTime }), tone: 'success', icon: 'check' }
          : undefined
      }>
      <View
        accessible
        role="img"
        aria-label={t('qrCode', { name: holder.firstName })}
        style={styles.quietZone}>
        <QRCode value={code} size={isShortWindow ? 168 : 220} />
      </View>
    </PassCard>
  )
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: spacing.xxl, paddingTop: spacing.xl },
})
