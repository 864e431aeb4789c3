import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import type { RosterPerson } from '../../../api/generated'
import { Notice, useExternalApps } from '../../../components'
import { formatFullName } from '../../../formatting'
import { usePersonAttendance } from '../roster/usePersonAttendance'
import { useFirstContact } from './useFirstContact'

type Props = { sessionId: string; person: RosterPerson; style: StyleProp<ViewStyle> }

export function FlaggedPickupNotice({ sessionId, person, style }: Props) {
  const { t } = useTranslation('attendance')
  const { callPhone } = useExternalApps()
  const { phone } = useFirstContact(sessionId, person.id)
  const { pickupAdultName, releasedByName } = usePersonAttendance(sessionId, person.id)
  return (
    <Notice
      tone="error"
      title={t('flagged.title', { name: formatFullName(person), adult: pickupAdultName })}
      message={t(releasedByName ? 'flagged.alerted' : 'flagged.queued')}
      action={{ label: t('flagged.call'), onPress: () => callPhone(phone) }}
      style={style}
    />
  )
}
