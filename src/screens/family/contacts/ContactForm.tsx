import { useController, useForm } from 'react-hook-form'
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
import { canHavePickups } from './contactRoles'

const LIMITS = requestLimits.ContactInput

type Props = { person: PersonDetailResponse; defaultRole: ContactRole; contact?: ContactResponse }

export function ContactForm({ person, defaultRole, contact }: Props) {
  const { t } = useTranslation('family')
  const [createContact] = useCreateContactMutation()
  const [updateContact] = useUpdateContactMutation()
  const [deleteContact] = useDeleteContactMutation()
  const form = useForm<Required<ContactInput>>({
    defaultValues: {
      name: contact?.name ?? '',
      phone: contact?.phone ?? '',
      relationship: contact?.relationship ?? '',
      isEmergency: contact?.isEmergency ?? defaultRole === 'emergency',
      isPickup: contact?.isPickup ?? defaultRole === 'pickup',
      otherPersonIds: contact?.otherPersonIds ?? [],
    },
  })
  const { control } = form
  const { field: siblingsField } = useController({ control, name: 'otherPersonIds' })
  const otherPersonIds = siblingsField.value
  const selectedSiblings = person.siblings.filter(({ id }) => otherPersonIds.includes(id))

  function saveContact(contactInput: ContactInput) {
    return contact
      ? updateContact({ contactId: contact.id, contactInput }).unwrap()
      : createContact({ personId: person.id, contactInput }).unwrap()
  }

  const removal = contact && {
    label: t('contacts.remove'),
    title: t('removeTitle', { name: contact.name }),
    message: t('contacts.removeMessage', {
      name: contact.name,
      people: formatList([person, ...selectedSiblings].map(({ firstName }) => firstName)),
    }),
    onRemove: () => deleteContact({ contactId: contact.id, otherPersonIds }).unwrap(),
  }

  return (
    <RecordForm form={form} onSave={saveContact} removal={removal}>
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
