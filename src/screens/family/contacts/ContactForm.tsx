import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  useCreateContactMutation,
  useDeleteContactMutation,
  useUpdateContactMutation,
  type ContactInput,
  type ContactResponse,
  type PersonDetailResponse,
} from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  CheckboxField,
  MemberPicker,
  PhoneField,
  SectionHeader,
  TextField,
} from '../../../components'
import { formatList } from '../../../formatting'
import type { ContactRole } from '../../../navigation/params'
import { spacing } from '../../../theme'
import { RecordForm } from '../RecordForm'
import { usePersonEditForm } from '../usePersonEditForm'
import { canHavePickups } from './contactRoles'

const LIMITS = requestLimits.ContactInput

type Props = { person: PersonDetailResponse; defaultRole: ContactRole; contact?: ContactResponse }

export function ContactForm({ person, defaultRole, contact }: Props) {
  const { t } = useTranslation(['family', 'common'])
  const [createContact] = useCreateContactMutation()
  const [updateContact] = useUpdateContactMutation()
  const [deleteContact] = useDeleteContactMutation()
  const editForm = usePersonEditForm({
    personId: person.id,
    record: contact,
    selectRecord: ({ contacts }) => contacts.find(({ id }) => id === contact?.id),
    createValues: (stored) => ({
      name: stored?.name ?? '',
      phone: stored?.phone ?? '',
      relationship: stored?.relationship ?? '',
      isEmergency: stored?.isEmergency ?? defaultRole === 'emergency',
      isPickup: stored?.isPickup ?? defaultRole === 'pickup',
      otherPersonIds: stored?.otherPersonIds ?? [],
    }),
    describeValues: (values) => ({
      [t('contacts.name')]: values.name,
      [t('contacts.phone')]: values.phone,
      [t('contacts.relationship', { name: person.firstName })]: values.relationship,
      [t('contacts.emergency.label')]: t(values.isEmergency ? 'common:yes' : 'common:no'),
      [t('contacts.pickup.label')]: t(values.isPickup ? 'common:yes' : 'common:no'),
      [t('contacts.alsoFor')]: formatList(listSiblingNames(values.otherPersonIds)),
    }),
  })
  const { form } = editForm
  const { control } = form
  const { field: siblingsField } = useController({ control, name: 'otherPersonIds' })
  const otherPersonIds = siblingsField.value

  function listSiblingNames(ids: string[]): string[] {
    return person.siblings.filter(({ id }) => ids.includes(id)).map(({ firstName }) => firstName)
  }

  function saveContact(contactInput: ContactInput, baseContact?: ContactResponse) {
    return baseContact
      ? updateContact({
          contactId: baseContact.id,
          contactUpdate: { ...contactInput, version: baseContact.version },
        }).unwrap()
      : createContact({ personId: person.id, contactInput }).unwrap()
  }

  const removal = contact && {
    label: t('contacts.remove'),
    title: t('removeTitle', { name: contact.name }),
    message: t('contacts.removeMessage', {
      name: contact.name,
      people: formatList([person.firstName, ...listSiblingNames(otherPersonIds)]),
    }),
    onRemove: () =>
      deleteContact({ contactId: contact.id, otherPersonIds, version: contact.version }).unwrap(),
  }

  return (
    <RecordForm editForm={editForm} onSave={saveContact} removal={removal}>
      <TextField
        required
        control={control}
        name="name"
        label={t('contacts.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={LIMITS.name.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField required control={control} name="phone" label={t('contacts.phone')} />
      <TextField
        required
        control={control}
        name="relationship"
        label={t('contacts.relationship', { name: person.firstName })}
        placeholder={t('contacts.relationshipPlaceholder')}
        maxLength={LIMITS.relationship.maxLength}
      />
      {canHavePickups(person) && (
        <View>
          <CheckboxField
            control={control}
            name="isEmergency"
            label={t('contacts.emergency.label')}
          />
          <CheckboxField control={control} name="isPickup" label={t('contacts.pickup.label')} />
        </View>
      )}
      {person.siblings.length > 0 && (
        <View style={styles.siblings}>
          <SectionHeader title={t('contacts.alsoFor')} />
          <MemberPicker
            members={person.siblings}
            selectedIds={otherPersonIds}
            onChange={siblingsField.onChange}
          />
        </View>
      )}
    </RecordForm>
  )
}

const styles = StyleSheet.create({
  siblings: { marginHorizontal: -spacing.gutter, marginTop: -spacing.lg },
})
