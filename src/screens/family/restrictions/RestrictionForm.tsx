import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { KnownAdult, PersonDetailResponse } from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import { useMe } from '../../../api/MeContext'
import { MemberPicker, Notice, SectionHeader, TextField, useEditForm } from '../../../components'
import { spacing } from '../../../theme'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { KnownAdultPicker } from '../KnownAdultPicker'
import { RecordForm } from '../RecordForm'

const LIMITS = requestLimits.PickupRestrictionInput

type Props = { person: PersonDetailResponse }

type Values = { adultPersonId: string | null; name: string; note: string; otherPersonIds: string[] }

export function RestrictionForm({ person }: Props) {
  const { t } = useTranslation(['safety', 'family', 'requests'])
  const me = useMe()
  const [createRestriction, write] = useAwaitedWrite('createPickupRestriction', person.id)
  const editForm = useEditForm({
    record: undefined,
    createValues: (): Values => ({ adultPersonId: null, name: '', note: '', otherPersonIds: [] }),
    describeValues: () => ({}),
  })
  const { control, setValue } = editForm.form
  const isHouseholdAdult = useWatch({ control, name: 'adultPersonId' }) !== null
  const { field: siblingsField } = useController({ control, name: 'otherPersonIds' })

  function selectAdult(adult: KnownAdult | undefined) {
    setValue('adultPersonId', adult?.adultPersonId ?? null)
    setValue('name', adult?.name ?? '', { shouldDirty: true })
  }

  function saveRestriction(pickupRestrictionInput: Values) {
    return createRestriction(
      { personId: person.id, pickupRestrictionInput },
      t('requests:subjects.newRecord', { name: pickupRestrictionInput.name }),
    )
  }

  return (
    <RecordForm editForm={editForm} write={write} onSave={saveRestriction}>
      <KnownAdultPicker
        adults={person.knownAdults.filter(({ adultPersonId }) => adultPersonId !== me.personId)}
        onSelect={selectAdult}
      />
      {!isHouseholdAdult && (
        <TextField
          required
          control={control}
          name="name"
          label={t('family:contacts.name')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.name.maxLength}
        />
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={t('restrictions.note')}
        placeholder={t('restrictions.notePlaceholder')}
        maxLength={LIMITS.note.maxLength}
      />
      {person.siblings.length > 0 && (
        <View style={styles.siblings}>
          <SectionHeader title={t('family:contacts.alsoFor')} />
          <MemberPicker
            members={person.siblings}
            selectedIds={siblingsField.value}
            onChange={siblingsField.onChange}
          />
        </View>
      )}
      <Notice
        icon="shield-lock-outline"
        message={t('restrictions.effect', { name: person.firstName })}
      />
    </RecordForm>
  )
}

const styles = StyleSheet.create({
  siblings: { marginHorizontal: -spacing.gutter, marginTop: -spacing.lg },
})
