import { useEffect, useRef } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useUpdateHealthRecordMutation, type PersonDetailResponse } from '../../../api/generated'
import {
  AllergyFields,
  ConditionsField,
  createHealthFormValues,
  createHealthRecordUpdate,
  MedicationFields,
  type HealthFormValues,
} from '../../../components'
import { PersonIntro } from '../PersonIntro'
import { RecordForm } from '../RecordForm'

const SECTION_FIELDS = {
  allergies: AllergyFields,
  medications: MedicationFields,
  conditions: ConditionsField,
}

type Props = { person: PersonDetailResponse; section: keyof HealthFormValues }

export function HealthForm({ person, section }: Props) {
  const { t } = useTranslation('family')
  const [updateHealthRecord] = useUpdateHealthRecordMutation()
  const form = useForm({ defaultValues: { health: createHealthFormValues(person.health) } })
  const { isDirty } = form.formState
  const loadedRecordRef = useRef(person.health)
  const Fields = SECTION_FIELDS[section]

  // The form opens on the cached record. Saving that would erase another adult's later entries.
  useEffect(() => {
    if (person.health !== loadedRecordRef.current && !isDirty) {
      loadedRecordRef.current = person.health
      form.reset({ health: createHealthFormValues(person.health) })
    }
  }, [form, isDirty, person.health])

  // Only this section is sent, so another adult's change to a different one is kept.
  function saveSection({ health }: { health: HealthFormValues }) {
    const healthRecordUpdate = { [section]: createHealthRecordUpdate(health)[section] }
    return updateHealthRecord({ personId: person.id, healthRecordUpdate }).unwrap()
  }

  return (
    <RecordForm form={form} onSave={saveSection}>
      <PersonIntro
        flush
        person={person}
        description={t('health.description', { name: person.firstName })}
      />
      <Fields name="health" />
    </RecordForm>
  )
}
