import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { NamedPerson, SessionResponse } from '../../../api/generated'
import { ConfirmSheet, RadioRow, useNow, useOfflineReason, useSnackbar } from '../../../components'
import { formatFullName } from '../../../formatting'
import { useIdempotentWrite } from '../../../writes/useIdempotentWrite'
import { describeSession } from '../describeSession'
import { usePersonsByPresence } from '../roster/usePersonsByPresence'

const CLOCK_INTERVAL_MS = 5_000

type Props = { session: SessionResponse; person: NamedPerson; isFull: boolean; onClose: () => void }

/** Books `person` into a free spot, or into a no-show's spot if `isFull` and `hasStarted`. */
export function AdmissionSheet({ session, person, isFull, onClose }: Props) {
  const { t } = useTranslation('attendance')
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const hasStarted = useNow(CLOCK_INTERVAL_MS) >= Date.parse(session.startsAt)
  const [selectedId, setSelectedId] = useState<string>()
  const absentPersons = usePersonsByPresence(session.id, 'absent')
  const unmarkedPersons = usePersonsByPresence(session.id, 'notArrived')
  const noShows =
    isFull && hasStarted
      ? [...absentPersons, ...unmarkedPersons].filter(({ isEnrolled }) => isEnrolled)
      : []
  const noShow = noShows.find(({ id }) => id === selectedId)
  const name = formatFullName(person)
  const title = t('admission.title', { name })
  const write = useIdempotentWrite('createAdmission', {
    scope: `${session.id}/${person.id}`,
    onSuccess() {
      onClose()
      showSnackbar(t('admission.done', { name }))
    },
  })

  function getMessageKey() {
    if (!isFull) return 'freeSpot'
    if (!hasStarted) return 'notStarted'
    return noShows.length > 0 ? 'chooseNoShow' : 'everyoneHere'
  }

  function admitPerson() {
    write.send(
      { id: session.id, admissionInput: { personId: person.id, noShowPersonId: noShow?.id } },
      title,
    )
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      subtitle={describeSession(session)}
      message={t(`admission.${getMessageKey()}`, { name: person.firstName })}
      confirmLabel={t('admission.confirm')}
      disabledReason={offlineReason ?? (isFull && !noShow ? t('admission.needsSpot') : undefined)}
      write={write}
      onConfirm={admitPerson}
      onClose={onClose}>
      {noShows.map((item) => (
        <RadioRow
          flush
          key={item.id}
          label={formatFullName(item)}
          description={t(absentPersons.includes(item) ? 'marks.absent' : 'presence.notArrived')}
          selected={item === noShow}
          disabled={write.isLocked}
          onPress={() => setSelectedId(item.id)}
        />
      ))}
    </ConfirmSheet>
  )
}
