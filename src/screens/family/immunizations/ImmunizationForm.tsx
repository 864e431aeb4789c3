import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type ImmunizationResponse, type PersonDetailResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import {
  AttachmentField,
  DateTimeField,
  isStoredFile,
  TextField,
  useAttachmentUpload,
  useDeletePickedFiles,
  type Attachment,
} from '../../../components'
import { formatCalendarDate, getToday } from '../../../formatting'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { PersonIntro } from '../PersonIntro'
import { RecordForm } from '../RecordForm'
import { usePersonEditForm } from '../usePersonEditForm'

type Props = { person: PersonDetailResponse; immunization?: ImmunizationResponse }

type Values = { vaccine: string; date: string; attachments: Attachment[] }

function createValues(immunization?: ImmunizationResponse): Values {
  const { vaccine = '', date = '', fileUrl, fileMediaType } = immunization ?? {}
  const attachments = fileUrl && fileMediaType ? [{ url: fileUrl, mimeType: fileMediaType }] : []
  return { vaccine, date, attachments }
}

export function ImmunizationForm({ person, immunization }: Props) {
  const { t } = useTranslation(['family', 'requests'])
  const me = useMe()
  const { uploadAttachments, progress } = useAttachmentUpload()
  const deletePickedFiles = useDeletePickedFiles()
  const [createImmunization, creation] = useAwaitedWrite('createImmunization', person.id)
  const [updateImmunization, update] = useAwaitedWrite('updateImmunization', immunization?.id)
  const [deleteImmunization, deletion] = useAwaitedWrite('deleteImmunization', immunization?.id)
  const [originalFileUrl] = useState(immunization?.fileUrl)
  const editForm = usePersonEditForm({
    personId: person.id,
    record: immunization,
    selectRecord: ({ immunizations }) => immunizations.find(({ id }) => id === immunization?.id),
    createValues,
    describeValues: ({ vaccine, date, attachments }) => ({
      [t('immunizations.vaccine')]: vaccine,
      [t('immunizations.date')]: formatCalendarDate(date),
      [t('immunizations.file')]: attachments.map(describeFile).join('; '),
    }),
  })
  const { control, getValues } = editForm.form

  function describeFile(file: Attachment): string {
    if (!isStoredFile(file)) return t('immunizations.fileStates.picked')
    return t(`immunizations.fileStates.${file.url === originalFileUrl ? 'original' : 'replaced'}`)
  }

  useEffect(() => {
    return () => deletePickedFiles(getValues('attachments'))
  }, [deletePickedFiles, getValues])

  async function saveImmunization(
    { vaccine, date, attachments }: Values,
    baseRecord?: ImmunizationResponse,
  ) {
    const [fileUrl = null] = await uploadAttachments(attachments)
    const immunizationInput = { vaccine, date, fileUrl }
    return baseRecord
      ? updateImmunization(
          {
            immunizationId: baseRecord.id,
            immunizationUpdate: { ...immunizationInput, version: baseRecord.version },
          },
          t('requests:subjects.changedRecord', { name: vaccine }),
        )
      : createImmunization(
          { personId: person.id, immunizationInput },
          t('requests:subjects.newRecord', { name: vaccine }),
        )
  }

  const removal = immunization && {
    label: t('immunizations.remove'),
    title: t('immunizations.removeTitle'),
    message: t('immunizations.removeMessage', { vaccine: immunization.vaccine }),
    write: deletion,
    onRemove: () =>
      deleteImmunization(
        {
          immunizationId: immunization.id,
          version: immunization.version,
        },
        t('requests:subjects.removedRecord', { name: immunization.vaccine }),
      ),
  }

  return (
    <RecordForm
      editForm={editForm}
      write={immunization ? update : creation}
      onSave={saveImmunization}
      removal={removal}>
      <PersonIntro flush person={person} description={t('immunizations.description')} />
      <TextField
        required
        control={control}
        name="vaccine"
        label={t('immunizations.vaccine')}
        placeholder={t('immunizations.vaccinePlaceholder')}
        autoCorrect={false}
        maxLength={requestLimits.ImmunizationInput.vaccine.maxLength}
      />
      <DateTimeField
        required
        control={control}
        name="date"
        label={t('immunizations.date')}
        mode="date"
        minDate={person.dateOfBirth}
        maxDate={getToday(me.homeBranch.timezone)}
      />
      <AttachmentField
        control={control}
        name="attachments"
        label={t('immunizations.file')}
        maxCount={1}
        progress={progress}
        // Two people can each attach a file at the same time.
        rules={{ validate: (files) => files.length <= 1 || t('immunizations.oneFileOnly') }}
      />
    </RecordForm>
  )
}
