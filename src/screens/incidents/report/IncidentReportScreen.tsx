import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../../api/MeContext'
import {
  Button,
  FormLock,
  Header,
  IconButton,
  Notice,
  Screen,
  WriteNotice,
  useOfflineReason,
} from '../../../components'
import { useAppSelector } from '../../../redux/hooks'
import type { RootState } from '../../../redux/store'
import { DiscardDraftSheet } from './DiscardDraftSheet'
import { IncidentFields } from './IncidentFields'
import { useIncidentForm } from './useIncidentForm'
import { useIncidentSubmission } from './useIncidentSubmission'

export function IncidentReportScreen() {
  const { t } = useTranslation('incidents')
  const timeZone = useReportTimeZone()
  const offlineReason = useOfflineReason()
  const { form, hasDraft } = useIncidentForm(timeZone)
  const { submitReport, progress, uploadErrorMessage, write } = useIncidentSubmission(
    form,
    timeZone,
  )
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false)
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
            !write.isLocked && (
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
          {uploadErrorMessage ? (
            <Notice tone="error" message={uploadErrorMessage} />
          ) : (
            <WriteNotice write={write} />
          )}
          <Button
            label={t('report.submit')}
            caption={hasDraft ? t('report.draftSaved') : undefined}
            loading={write.isLocked}
            disabledReason={offlineReason}
            onPress={submitReport}
          />
        </>
      }>
      <FormProvider {...form}>
        <FormLock isLocked={write.isLocked}>
          <IncidentFields timeZone={timeZone} uploadProgress={progress} />
        </FormLock>
      </FormProvider>
      <DiscardDraftSheet
        visible={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </Screen>
  )
}

/** Returns the time zone of the draft's session, or else of the user's branch. */
function useReportTimeZone(): string {
  const { staffBranch, homeBranch } = useMe()
  const session = useAppSelector(selectDraftSession)
  return (session ?? staffBranch ?? homeBranch).timezone
}

function selectDraftSession({ encrypted: { incidentDraft, rosters } }: RootState) {
  return rosters.sessionList?.sessions.find(({ id }) => id === incidentDraft?.values.sessionId)
}
