import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DayResponse, RemainingSession } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  Checkbox,
  FormLock,
  TextField,
  useOfflineReason,
  useSheetDiscardGuard,
  useSnackbar,
  WriteNotice,
} from '../../components'
import { formatRelativeDay, formatTimeRange } from '../../formatting'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

const INITIAL_DATE_COUNT = 5
const DATE_COUNT_STEP = 20

type Props = { registrationId: string; day: DayResponse; onClose: () => void }

export function AbsenceSheet({
  registrationId,
  day: { person, remainingSessions, timezone },
  onClose,
}: Props) {
  const { t } = useTranslation(['day', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const write = useIdempotentWrite('updateAbsences', {
    scope: `${registrationId}/${person.id}`,
    onSuccess() {
      onClose()
      showSnackbar(t('absence.saved'))
    },
  })
  const [visibleCount, setVisibleCount] = useState(INITIAL_DATE_COUNT)
  // Whether the person is absent, by the id of each session that the user has touched.
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({})
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } })
  const isAbsent = ({ id, isAbsenceReported }: RemainingSession) => choices[id] ?? isAbsenceReported
  const changedSessions = remainingSessions.filter(
    (session) => isAbsent(session) !== session.isAbsenceReported,
  )
  const absentSessionIds = changedSessions.filter(isAbsent).map(({ id }) => id)
  const attendingSessionIds = changedSessions
    .filter((session) => !isAbsent(session))
    .map(({ id }) => id)
  const hasChanges = changedSessions.length > 0
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: hasChanges && !write.isChecking,
    isSubmitting: write.isLocked && !write.isChecking,
    onClose,
  })

  function saveAbsences({ note }: { note: string }) {
    const absenceInput = { absentSessionIds, attendingSessionIds, note }
    write.send(
      { id: registrationId, personId: person.id, absenceInput },
      t('requests:subjects.absence', { name: person.firstName }),
    )
  }

  return (
    <BottomSheet
      visible
      padded
      title={t('absence.title')}
      subtitle={t('absence.question', { name: person.firstName })}
      onClose={requestClose}
      footer={
        <>
          <WriteNotice write={write} />
          <Button
            label={t('absence.save')}
            loading={write.isLocked}
            disabledReason={
              offlineReason ?? (hasChanges || write.isLocked ? null : t('absence.chooseDate'))
            }
            onPress={handleSubmit(saveAbsences)}
          />
        </>
      }>
      <FormLock isLocked={write.isLocked}>
        <View>
          {remainingSessions.slice(0, visibleCount).map((session) => (
            <Checkbox
              flush
              key={session.id}
              label={formatRelativeDay(session.startsAt, timezone)}
              description={formatTimeRange(session.startsAt, session.endsAt, timezone)}
              checked={isAbsent(session)}
              onChange={(isChecked) => setChoices({ ...choices, [session.id]: isChecked })}
            />
          ))}
          {remainingSessions.length > visibleCount && (
            <Button
              variant="link"
              label={t('absence.more')}
              onPress={() => setVisibleCount(visibleCount + DATE_COUNT_STEP)}
            />
          )}
        </View>
        {absentSessionIds.length > 0 && (
          <TextField
            control={control}
            name="note"
            label={t('absence.note')}
            maxLength={requestLimits.AbsenceInput.note.maxLength}
          />
        )}
      </FormLock>
      {discardSheet}
    </BottomSheet>
  )
}
