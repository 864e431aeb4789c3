import { useTranslation } from 'react-i18next'

import type { ScannerTicket } from '../../api/generated'
import { Avatar, Button, Icon, ListRow } from '../../components'
import { formatTime } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'

type Props = { ticket: ScannerTicket; timeZone: string; disabled: boolean; onAdmit: () => void }

export function TicketRow({ ticket, timeZone, disabled, onAdmit }: Props) {
  const { t } = useTranslation('scanner')
  const isOnline = useIsOnline()
  const { holderName, scannedAt } = ticket
  return (
    <ListRow
      leading={<Avatar name={holderName} />}
      title={holderName}
      subtitle={scannedAt && t('search.admittedAt', { time: formatTime(scannedAt, timeZone) })}
      trailing={
        scannedAt ? (
          <Icon name="check-circle" color="success" />
        ) : (
          <Button
            small
            label={t('search.admit')}
            aria-label={t('search.admitPerson', { name: holderName })}
            disabled={disabled || !isOnline}
            onPress={onAdmit}
          />
        )
      }
    />
  )
}
