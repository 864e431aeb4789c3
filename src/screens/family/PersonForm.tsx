import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  useCreatePersonMutation,
  useRemovePersonMutation,
  useUpdatePersonMutation,
  type PersonDetailResponse,
  type PersonInput,
} from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { useMe } from '../../api/MeContext'
import { ChoiceField, DateTimeField, TextField } from '../../components'
import { getToday } from '../../formatting'
import { useOpenTab } from '../../navigation/useOpenTab'
import { RecordForm } from './RecordForm'

const LIMITS = requestLimits.PersonInput
const RELATIONSHIPS = ['child', 'spouse', 'other'] as const

type Props = { person?: PersonDetailResponse }

export function PersonForm({ person }: Props) {
  const { t } = useTranslation('family')
  const me = useMe()
  const openTab = useOpenTab()
  const [createPerson] = useCreatePersonMutation()
  const [updatePerson] = useUpdatePersonMutation()
  const [removePerson] = useRemovePersonMutation()
  const form = useForm<PersonInput>({
    defaultValues: {
      firstName: person?.firstName ?? '',
      lastName: person?.lastName ?? me.lastName,
      dateOfBirth: person?.dateOfBirth ?? '',
      relationship: person?.relationship ?? 'child',
      gender: person?.gender ?? '',
    },
  })
  const { control } = form

  function savePerson(values: PersonInput) {
    const personInput = { ...values, gender: values.gender?.trim() || null }
    return person
      ? updatePerson({ personId: person.id, personInput }).unwrap()
      : createPerson({ personInput }).unwrap()
  }

  const removal = person?.canRemove
    ? {
        label: t('person.remove'),
        title: t('removeTitle', { name: person.firstName }),
        message: t('person.removeMessage', { name: person.firstName }),
        onRemove: () => removePerson({ personId: person.id }).unwrap(),
      }
    : undefined

  return (
    <RecordForm
      form={form}
      onSave={savePerson}
      removal={removal}
      navigateAfterRemoval={() => openTab('Family')}>
      <TextField
        required
        control={control}
        name="firstName"
        label={t('person.firstName')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        maxLength={LIMITS.firstName.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <TextField
        control={control}
        name="lastName"
        label={t('person.lastName')}
        hint={t('person.lastNameHint')}
        autoCapitalize="words"
        autoComplete="family-name"
        autoCorrect={false}
        maxLength={LIMITS.lastName.maxLength}
      />
      <DateTimeField
        required
        control={control}
        name="dateOfBirth"
        label={t('person.dateOfBirth')}
        hint={t('person.dateOfBirthHint')}
        mode="date"
        maxDate={getToday(me.homeBranch.timezone)}
      />
      {person?.relationship !== 'self' && (
        <ChoiceField
          control={control}
          name="relationship"
          label={t('person.relationship')}
          options={RELATIONSHIPS.map((value) => ({ value, label: t(`relationships.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="gender"
        label={t('person.gender')}
        maxLength={LIMITS.gender.maxLength}
      />
    </RecordForm>
  )
}
