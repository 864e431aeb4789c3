import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SessionResponse } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { IconButton, ListRow, SectionHeader, type Action, type TagProps } from '../../../components'
import { joinDetails } from '../../../formatting'
import { formatDoseTime, formatMedication } from './doseText'
import { RetractDoseSheet } from './RetractDoseSheet'
import type { LoggedDose } from './useDoses'

type Props = { session: SessionResponse; personName: string; doses: LoggedDose[]; action?: Action }

export function DoseLog({ session, personName, doses, action }: Props) {
  const { t } = useTranslation('safety')
  const me = useMe()
  const [doseToRetract, setDoseToRetract] = useState<LoggedDose>()

  function renderDose(dose: LoggedDose) {
    const title = formatMedication(dose.medication, dose.dose)
    const time = formatDoseTime(dose.givenAt, session.timezone)
    const tags: TagProps[] = []
    if (dose.retractionReason) tags.push({ label: t('doses.retracted'), tone: 'error' })
    if (dose.isQueued) tags.push({ label: t('doses.queued'), icon: 'cloud-sync-outline' })
    return (
      <ListRow
        key={dose.id}
        title={title}
        titleColor={dose.retractionReason ? 'textSecondary' : 'text'}
        subtitle={joinDetails(time, dose.givenByName, dose.retractionReason)}
        tags={tags}
        trailing={
          dose.givenByUserId === me.id &&
          !dose.retractionReason && (
            <IconButton
              icon="undo-variant"
              label={t('doses.correct', { title, time })}
              onPress={() => setDoseToRetract(dose)}
            />
          )
        }
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('doses.title')} action={action} />
      {doses.length === 0 && (
        <ListRow title={t('doses.noneRecent')} titleVariant="body" titleColor="textSecondary" />
      )}
      {doses.map(renderDose)}
      {doseToRetract && (
        <RetractDoseSheet
          sessionId={session.id}
          personName={personName}
          dose={doseToRetract}
          onClose={() => setDoseToRetract(undefined)}
        />
      )}
    </>
  )
}
