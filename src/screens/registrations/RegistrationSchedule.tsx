import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { ListRow } from '../../components'
import { TimeAndLocation } from '../../offerings/TimeAndLocation'

type Props = { registration: RegistrationResponse }

export function RegistrationSchedule({ registration }: Props) {
  const { t } = useTranslation('registrations')
  const { room, instructor } = registration.meetings[0]
  return (
    <>
      <TimeAndLocation {...registration} meetingCount={registration.meetings.length} room={room} />
      {instructor ? (
        <ListRow icon="whistle-outline" title={instructor} subtitle={t('detail.instructor')} />
      ) : null}
    </>
  )
}
