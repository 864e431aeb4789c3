import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import type { MedicationResponse, RosterPerson, SessionResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  BottomSheet,
  Button,
  DateTimeField,
  Notice,
  TextField,
  useNow,
  useSheetDiscardGuard,
  useSnackbar,
} from '../../../components'
import {
  combineDateAndTime,
  formatFullName,
  formatTimeAgo,
  getClockTime,
  getToday,
} from '../../../formatting'
import { enqueueDose } from '../../../redux/attendance/doseQueue'
import { useAppDispatch } from '../../../redux/hooks'
import { describeLastDose } from './doseText'
import { SyncNotice } from './SyncNotice'
import { findLastDose, type LoggedDose } from './useDoses'

const LIMITS = requestLimits.DoseInput

type Props = {
  session: SessionResponse
  person: RosterPerson
  /** Has an empty name for a medication that is not on the health record. */
  medication: MedicationResponse
  doses: LoggedDose[]
  onClose: () => void
}

type Values = { medication: string; dose: string; time: string }

export function LogDoseSheet({ session, person, medication, doses, onClose }: Props) {
  const { timezone } = session
  const { t } = useTranslation('safety')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const now = useNow(10_000)
  const { control, formState, handleSubmit } = useForm<Values>({
    defaultValues: {
      medication: medication.name,
      dose: medication.dose,
      time: getClockTime(now, timezone),
    },
  })
  const { isDirty, isSubmitting } = formState
  const { discardSheet, requestClose } = useSheetDiscardGuard({
    hasChanges: isDirty,
    isSubmitting,
    onClose,
  })
  const medicationName = useWatch({ control, name: 'medication' })
  const lastDose = findLastDose(doses, medicationName)
  const personName = formatFullName(person)

  async function logDose({ time, ...values }: Values) {
    const givenAt = combineDateAndTime(getToday(timezone), time, timezone)
    const doseInput = { ...values, personId: person.id, givenAt }
    await dispatch(
      enqueueDose({ personName, request: { id: session.id, doseId: createUuid(), doseInput } }),
    )
    onClose()
    showSnackbar(t('doses.logged'))
  }

  return (
    <BottomSheet
      visible
      padded
      title={medication.name || t('doses.log')}
      subtitle={personName}
      onClose={requestClose}
      footer={
        <Button label={t('doses.confirm')} loading={isSubmitting} onPress={handleSubmit(logDose)} />
      }>
      {medicationName !== '' && (
        <Notice
          tone={lastDose ? 'warning' : 'neutral'}
          icon="history"
          title={lastDose && t('doses.lastAge', { age: formatTimeAgo(lastDose.givenAt, now) })}
          message={describeLastDose(lastDose, timezone)}
        />
      )}
      <SyncNotice sessionId={session.id} />
      {medication.name === '' && (
        <TextField
          required
          control={control}
          name="medication"
          label={t('doses.medication')}
          maxLength={LIMITS.medication.maxLength}
        />
      )}
      <TextField
        required
        control={control}
        name="dose"
        label={t('doses.amount')}
        maxLength={LIMITS.dose.maxLength}
      />
      <DateTimeField
        required
        control={control}
        name="time"
        mode="time"
        label={t('doses.time')}
        rules={{
          validate: (time) => time <= getClockTime(Date.now(), timezone) || t('doses.futureTime'),
        }}
      />
      {discardSheet}
    </BottomSheet>
  )
}
