import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  useCreateImmunizationMutation,
  useDeleteImmunizationMutation,
  useUpdateImmunizationMutation,
  type ImmunizationResponse,
  type PersonDetailResponse,
} from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import {
  AttachmentField,
  DateTimeField,
  TextField,
  useAttachmentUpload,
  useDeletePickedFiles,
  type Attachment,
} from '../../../components'
import { getToday } from '../../../formatting'
import { PersonIntro } from '../PersonIntro'
import { RecordForm } from '../RecordForm'

type Props = { person: PersonDetailResponse; immunization?: ImmunizationResponse }

type Values = { vaccine: string; date: string; attachments: Attachment[] }

function createValues({ vaccine, date, fileUrl, fileMediaType }: ImmunizationResponse): Values {
  const attachments = fileUrl && fileMediaType ? [{ url: fileUrl, mimeType: fileMediaType }] : []
  return { vaccine, date, attachments }
}

export function ImmunizationForm({ person, immunization }: Props) {
  const { t } = useTranslation('family')
  const me = useMe()
  const { uploadAttachments, progress } = useAttachmentUpload()
  const deletePickedFiles = useDeletePickedFiles()
  const [createImmunization] = useCreateImmunizationMutation()
  const [updateImmunization] = useUpdateImmunizationMutation()
  const [deleteImmunization] = useDeleteImmunizationMutation()
  const form = useForm<Values>({
    defaultValues: immunization
      ? createValues(immunization)
      : { vaccine: '', date: '', attachments: [] },
  })
  const { control, getValues } = form

  useEffect(() => {
    return () => deletePickedFiles(getValues('attachments'))
  }, [deletePickedFiles, getValues])

  async function saveImmunization({ vaccine, date, attachments }: Values) {
    const [fileUrl = null] = await uploadAttachments(attachments)
    const immunizationInput = { vaccine, date, fileUrl }
    return immunization
      ? updateImmunization({ immunizationId: immunization.id, immunizationInput }).unwrap()
      : createImmunization({ personId: person.id, immunizationInput }).unwrap()
  }

  const removal = immunization && {
    label: t('immunizations.remove'),
    title: t('immunizations.removeTitle'),
    message: t('immunizations.removeMessage', { vaccine: immunization.vaccine }),
    onRemove: () => deleteImmunization({ immunizationId: immunization.id }).unwrap(),
  }

  return (
    <RecordForm form={form} onSave={saveImmunization} removal={removal}>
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
      />
    </RecordForm>
  )
}
