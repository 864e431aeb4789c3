import { useTranslation } from 'react-i18next'

import { type PersonDetailResponse, type PersonInput } from '../../api/generated'
import { requestLimits } from '../../api/generatedLimits'
import { useMe } from '../../api/MeContext'
import { ChoiceField, DateTimeField, TextField } from '../../components'
import { formatCalendarDate, getToday } from '../../formatting'
import { useOpenTab } from '../../navigation/useOpenTab'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'
import { RecordForm } from './RecordForm'
import { usePersonEditForm } from './usePersonEditForm'

const LIMITS = requestLimits.PersonInput
const RELATIONSHIPS = ['child', 'spouse', 'other'] as const

type Props = { person?: PersonDetailResponse }

export function PersonForm({ person }: Props) {
  const { t } = useTranslation(['family', 'requests'])
  const me = useMe()
  const openTab = useOpenTab()
  const [createPerson, creation] = useAwaitedWrite('createPerson')
  const [updatePerson, update] = useAwaitedWrite('updatePerson', person?.id)
  const [removePerson, deletion] = useAwaitedWrite('removePerson', person?.id)
  const editForm = usePersonEditForm({
    personId: person?.id,
    record: person,
    selectRecord: (stored) => stored,
    createValues: (stored): PersonInput => ({
      firstName: stored?.firstName ?? '',
      lastName: stored?.lastName ?? me.lastName,
      dateOfBirth: stored?.dateOfBirth ?? '',
      relationship: stored?.relationship ?? 'child',
      gender: stored?.gender ?? '',
    }),
    describeValues: (values) => ({
      [t('person.firstName')]: values.firstName,
      [t('person.lastName')]: values.lastName ?? '',
      [t('person.dateOfBirth')]: formatCalendarDate(values.dateOfBirth),
      [t('person.relationship')]: t(`relationships.${values.relationship}`),
      [t('person.gender')]: values.gender ?? '',
    }),
  })
  const { form } = editForm
  const { control } = form

  function savePerson(values: PersonInput, basePerson?: PersonDetailResponse) {
    const personInput = { ...values, gender: values.gender?.trim() || null }
    return basePerson
      ? updatePerson(
          {
            personId: basePerson.id,
            personUpdate: { ...personInput, version: basePerson.version },
          },
          t('requests:subjects.changedRecord', { name: values.firstName }),
        )
      : createPerson({ personInput }, t('requests:subjects.newRecord', { name: values.firstName }))
  }

  const removal = person?.canRemove
    ? {
        label: t('person.remove'),
        title: t('removeTitle', { name: person.firstName }),
        message: t('person.removeMessage', { name: person.firstName }),
        write: deletion,
        onRemove: () =>
          removePerson(
            { personId: person.id },
            t('requests:subjects.removedRecord', { name: person.firstName }),
          ),
      }
    : undefined

  return (
    <RecordForm
      editForm={editForm}
      write={person ? update : creation}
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
