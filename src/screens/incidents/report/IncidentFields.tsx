import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { requestLimits } from '../../../api/generatedLimits'
import {
  AttachmentField,
  ChoiceField,
  DateTimeField,
  Notice,
  TextField,
  type UploadProgress,
} from '../../../components'
import { formatCalendarDate, getCalendarDate, getToday } from '../../../formatting'
import { useStaffSessions } from '../../../redux/attendance/useStaffSessions'
import type { IncidentFormValues } from '../../../redux/incidentDraft'
import { spacing, useIsCompactLayout } from '../../../theme'
import { INCIDENT_TYPES } from '../incidentOptions'
import { PersonsField } from '../PersonsField'
import { SessionField } from './SessionField'

const limits = requestLimits.IncidentInput

type Props = { timeZone: string; uploadProgress: UploadProgress }

export function IncidentFields({ timeZone, uploadProgress }: Props) {
  const { t } = useTranslation(['incidents', 'common'])
  const { control, setFocus, setValue } = useFormContext<IncidentFormValues>()
  const isCompact = useIsCompactLayout()
  const [sessionId, occurredOn] = useWatch({ control, name: ['sessionId', 'occurredOn'] })
  const session = useStaffSessions().currentData?.find(({ id }) => id === sessionId)
  const sessionDate = session && getCalendarDate(session.startsAt, session.timezone)
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('fields.type')}
        required={t('report.typeRequired')}
        options={INCIDENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <SessionField />
      <View style={[styles.dateAndTime, !isCompact && styles.row]}>
        <View style={!isCompact && styles.column}>
          <DateTimeField
            required
            control={control}
            name="occurredOn"
            mode="date"
            label={t('fields.date')}
            maxDate={getToday(timeZone)}
          />
        </View>
        <View style={!isCompact && styles.column}>
          <DateTimeField
            required
            control={control}
            name="occurredAt"
            mode="time"
            label={t('fields.time')}
          />
        </View>
      </View>
      {sessionDate && sessionDate !== occurredOn && sessionDate <= getToday(timeZone) && (
        <Notice
          message={t('sessions.otherDate', { date: formatCalendarDate(sessionDate) })}
          action={{
            label: t('sessions.useDate'),
            onPress: () => setValue('occurredOn', sessionDate),
          }}
        />
      )}
      <TextField
        required
        control={control}
        name="location"
        label={t('fields.location')}
        maxLength={limits.location.maxLength}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('peopleInvolved')}
      />
      {session?.hasRoster && (
        <PersonsField
          control={control}
          name="personIds"
          label={t('persons.label')}
          sessionId={session.id}
        />
      )}
      <TextField
        control={control}
        name="peopleInvolved"
        label={t('common:form.optionalLabel', { label: t('fields.peopleInvolved') })}
        hint={t('report.peopleHint')}
        maxLength={limits.peopleInvolved.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <TextField
        required
        multiline
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('report.descriptionHint')}
        maxLength={limits.description.maxLength}
      />
      <AttachmentField
        imagesOnly
        control={control}
        name="photos"
        label={t('common:form.optionalLabel', { label: t('fields.photos') })}
        maxCount={limits.photoUrls.maxItems}
        progress={uploadProgress}
      />
    </>
  )
}

const styles = StyleSheet.create({
  dateAndTime: { columnGap: spacing.md, rowGap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
})
