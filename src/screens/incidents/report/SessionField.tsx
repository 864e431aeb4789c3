import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { SessionResponse } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { FieldFrame, PickerButton, useFieldController } from '../../../components'
import { formatRelativeDay, joinDetails } from '../../../formatting'
import { useStaffSessions } from '../../../redux/attendance/useStaffSessions'
import type { IncidentFormValues } from '../../../redux/incidentDraft'
import { SessionSheet } from './SessionSheet'

export function SessionField() {
  const { t } = useTranslation(['incidents', 'common'])
  const isOptional = useMe().roles.includes('staff')
  const query = useStaffSessions()
  const { control, getValues, setValue } = useFormContext<IncidentFormValues>()
  const label = isOptional
    ? t('common:form.optionalLabel', { label: t('fields.session') })
    : t('fields.session')
  const { field, error, containerRef } = useFieldController({
    control,
    name: 'sessionId',
    label,
    required: !isOptional && t('sessions.required'),
  })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const selectedSession = query.currentData?.find((session) => session.id === field.value)

  function describeSelection() {
    if (field.value === null) return undefined
    // A stored draft can refer to a session that has since left the list.
    if (!selectedSession) return t('sessions.unlisted')
    const { title, startsAt, timezone } = selectedSession
    return joinDetails(title, formatRelativeDay(startsAt, timezone))
  }

  function prefillLocation({ room }: SessionResponse) {
    const location = getValues('location')
    const hasTypedLocation = location !== '' && location !== selectedSession?.room
    if (!hasTypedLocation) setValue('location', room ?? '', { shouldValidate: room !== null })
  }

  function selectSession(session: SessionResponse | null) {
    if (session) prefillLocation(session)
    if (session?.id !== field.value) setValue('personIds', [])
    field.onChange(session?.id ?? null)
    setIsSheetOpen(false)
  }

  return (
    <FieldFrame ref={containerRef} label={label} error={error}>
      <PickerButton
        label={label}
        value={describeSelection()}
        placeholder={t('sessions.choose')}
        icon="chevron-down"
        invalid={error !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <SessionSheet
        visible={isSheetOpen}
        query={query}
        selectedId={field.value}
        isOptional={isOptional}
        onSelect={selectSession}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  )
}
