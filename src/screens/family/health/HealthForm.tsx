import { useTranslation } from 'react-i18next'

import { type HealthRecordResponse, type PersonDetailResponse } from '../../../api/generated'
import {
  AllergyFields,
  ConditionsField,
  createHealthFormValues,
  createHealthRecordUpdate,
  describeHealthSection,
  MedicationFields,
  type HealthFormValues,
} from '../../../components'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { PersonIntro } from '../PersonIntro'
import { RecordForm } from '../RecordForm'
import { usePersonEditForm } from '../usePersonEditForm'

const SECTION_FIELDS = {
  allergies: AllergyFields,
  medications: MedicationFields,
  conditions: ConditionsField,
}

type Props = { person: PersonDetailResponse; section: keyof HealthFormValues }

export function HealthForm({ person, section }: Props) {
  const { t } = useTranslation(['family', 'health', 'requests'])
  const [updateHealthRecord, update] = useAwaitedWrite('updateHealthRecord', person.id)
  const editForm = usePersonEditForm({
    personId: person.id,
    record: person.health,
    selectRecord: ({ health }) => health,
    createValues: (record) => ({ health: createHealthFormValues(record) }),
    describeValues: ({ health }) => ({
      [t(`health:${section}.title`)]: describeHealthSection(health, section),
    }),
  })
  const Fields = SECTION_FIELDS[section]

  function saveSection(
    { health }: { health: HealthFormValues },
    { version }: HealthRecordResponse,
  ) {
    const healthRecordUpdate = { [section]: createHealthRecordUpdate(health)[section], version }
    return updateHealthRecord(
      { personId: person.id, healthRecordUpdate },
      t('requests:subjects.changedRecord', { name: person.firstName }),
    )
  }

  return (
    <RecordForm editForm={editForm} write={update} onSave={saveSection}>
      <PersonIntro
        flush
        person={person}
        description={t('health.description', { name: person.firstName })}
      />
      <Fields name="health" />
    </RecordForm>
  )
}
