import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button, Header, IconButton, Notice, Screen, useOfflineReason } from '../../../components'
import { DiscardDraftSheet } from './DiscardDraftSheet'
import { IncidentFields } from './IncidentFields'
import { useIncidentForm } from './useIncidentForm'
import { useIncidentSubmission } from './useIncidentSubmission'
import { useReportTimeZone } from './useReportTimeZone'

export function IncidentReportScreen() {
  const { t } = useTranslation('incidents')
  const timeZone = useReportTimeZone()
  const offlineReason = useOfflineReason()
  const { form, hasDraft } = useIncidentForm(timeZone)
  const { submitReport, progress, errorMessage } = useIncidentSubmission(form, timeZone)
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false)
  const { isSubmitting } = form.formState
  return (
    <Screen
      scrollable
      padded
      offlineMessage={t('report.offline')}
      header={
        <Header
          title={t('report.title')}
          trailing={
            hasDraft &&
            !isSubmitting && (
              <IconButton
                icon="trash-can-outline"
                label={t('report.discard')}
                onPress={() => setIsDiscardSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            label={t('report.submit')}
            caption={hasDraft ? t('report.draftSaved') : undefined}
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={submitReport}
          />
        </>
      }>
      <FormProvider {...form}>
        <IncidentFields timeZone={timeZone} uploadProgress={progress} />
      </FormProvider>
      <DiscardDraftSheet
        visible={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </Screen>
  )
}
