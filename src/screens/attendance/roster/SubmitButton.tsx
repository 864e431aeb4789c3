import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SessionResponse } from '../../../api/generated'
import { Button, ConfirmSheet, Notice, Text, useAnnouncement } from '../../../components'
import { formatFullName, formatList } from '../../../formatting'
import { markRemainingPersons, submitAttendance } from '../../../redux/attendance/actions'
import { selectIsSubmissionQueued } from '../../../redux/attendance/selectors'
import { useIsOnline } from '../../../redux/connectivity'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { usePersonsByPresence } from './usePersonsByPresence'

type Props = { session: SessionResponse }

/** Submits the roster, then shows the submission's status. */
export function SubmitButton({ session }: Props) {
  const { t } = useTranslation('attendance')
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const { id, submittedAt } = session
  const isQueued = useAppSelector((state) => selectIsSubmissionQueued(state, id))
  const unmarkedPersons = usePersonsByPresence(id, 'notArrived')
  useAnnouncement(submittedAt ? t('submit.done') : undefined)

  function submitRoster() {
    setIsConfirming(false)
    dispatch(markRemainingPersons(session, unmarkedPersons, 'absent'))
    dispatch(submitAttendance(session))
  }

  if (submittedAt) {
    return <Notice tone="success" title={t('submit.done')} message={t('submit.stillEditable')} />
  }
  if (isQueued) {
    return (
      <Notice icon="cloud-sync-outline" title={t('submit.queued')} message={t('submit.willSync')} />
    )
  }
  return (
    <>
      <Button
        label={t('submit.label')}
        onPress={unmarkedPersons.length > 0 ? () => setIsConfirming(true) : submitRoster}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('submit.label')}
        subtitle={session.title}
        warning={isOnline ? undefined : t('submit.offlineWarning')}
        message={t('submit.unmarked', { count: unmarkedPersons.length })}
        confirmLabel={t('submit.confirm')}
        cancelLabel={t('submit.cancel')}
        onConfirm={submitRoster}
        onClose={() => setIsConfirming(false)}>
        <Text variant="bodyMedium">{formatList(unmarkedPersons.map(formatFullName))}</Text>
      </ConfirmSheet>
    </>
  )
}
