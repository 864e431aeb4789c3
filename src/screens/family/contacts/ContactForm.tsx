import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  type ContactResponse,
  type KnownAdult,
  type PersonDetailResponse,
  type PersonSummary,
} from '../../../api/generated'
import { requestLimits } from '../../../api/generatedLimits'
import {
  Avatar,
  CheckboxField,
  ListRow,
  PhoneField,
  SectionHeader,
  TextField,
} from '../../../components'
import { formatList } from '../../../formatting'
import type { ContactRole } from '../../../navigation/params'
import { useAwaitedWrite } from '../../../writes/useAwaitedWrite'
import { KnownAdultPicker } from '../KnownAdultPicker'
import { RecordForm } from '../RecordForm'
import type { Removal } from '../RemoveButton'
import { usePersonEditForm } from '../usePersonEditForm'
import {
  createContactFormValues,
  createContactInput,
  type ContactFormValues,
} from './contactFormValues'
import { canHavePickups } from './contactRoles'
import { SiblingRightsField } from './SiblingRightsField'

const LIMITS = requestLimits.ContactInput

type Props = { person: PersonDetailResponse; defaultRole: ContactRole; contact?: ContactResponse }

export function ContactForm({ person, defaultRole, contact }: Props) {
  const { t } = useTranslation(['family', 'common', 'requests'])
  const [createContact, creation] = useAwaitedWrite('createContact', person.id)
  const [updateContact, update] = useAwaitedWrite('updateContact', contact?.id)
  const [deleteContact, deletion] = useAwaitedWrite('deleteContact', contact?.id)
  const editForm = usePersonEditForm({
    personId: person.id,
    record: contact,
    selectRecord: ({ contacts }) => contacts.find(({ id }) => id === contact?.id),
    createValues: (stored) => createContactFormValues(person, defaultRole, stored),
    describeValues: (values) => ({
      [t('contacts.name')]: values.name,
      [t('contacts.phone')]: values.phone,
      [t('contacts.relationship', { name: person.firstName })]: values.relationship,
      [t('contacts.emergency.label')]: t(values.isEmergency ? 'common:yes' : 'common:no'),
      [t('contacts.pickup.label')]: t(values.isPickup ? 'common:yes' : 'common:no'),
      ...Object.fromEntries(
        person.siblings.map(({ id, firstName }) => [
          firstName,
          describeRoles(values.rolesBySiblingId[id]),
        ]),
      ),
    }),
  })
  const { form } = editForm
  const { control } = form
  const isHouseholdAdult = useWatch({ control, name: 'adultPersonId' }) !== null

  function describeRoles(roles: ContactRole[] = []): string {
    return formatList(roles.map((role) => t(`contacts.${role}.label`)))
  }

  function selectAdult(adult: KnownAdult | undefined) {
    form.setValue('adultPersonId', adult?.adultPersonId ?? null)
    for (const name of ['name', 'phone', 'relationship'] as const) {
      form.setValue(name, adult?.[name] ?? '', { shouldDirty: true })
    }
    form.clearErrors()
  }

  function saveContact(values: ContactFormValues, baseContact?: ContactResponse) {
    const contactInput = createContactInput(values)
    return baseContact
      ? updateContact(
          {
            contactId: baseContact.id,
            contactUpdate: { ...contactInput, version: baseContact.version },
          },
          t('requests:subjects.changedRecord', { name: contactInput.name }),
        )
      : createContact(
          { personId: person.id, contactInput },
          t('requests:subjects.newRecord', { name: contactInput.name }),
        )
  }

  function listRemovals({ id: contactId, name, version, otherRights }: ContactResponse): Removal[] {
    const createRemoval = (label: string, siblings: PersonSummary[]) => ({
      label,
      title: t('removeTitle', { name }),
      message: t('contacts.removeMessage', {
        name,
        people: formatList([person, ...siblings].map(({ firstName }) => firstName)),
      }),
      write: deletion,
      onRemove: () =>
        deleteContact(
          { contactId, version, otherPersonIds: siblings.map(({ id }) => id) },
          t('requests:subjects.removedRecord', { name }),
        ),
    })
    const linkedSiblings = person.siblings.filter(({ id }) =>
      otherRights.some(({ personId }) => personId === id),
    )
    const fullRemoval = createRemoval(t('contacts.remove'), linkedSiblings)
    if (linkedSiblings.length === 0) return [fullRemoval]
    return [createRemoval(t('contacts.removeForOne', { name: person.firstName }), []), fullRemoval]
  }

  return (
    <RecordForm
      editForm={editForm}
      write={contact ? update : creation}
      onSave={saveContact}
      removal={contact && listRemovals(contact)}>
      {!contact && (
        <KnownAdultPicker
          adults={person.knownAdults.filter(({ isLinked }) => !isLinked)}
          onSelect={selectAdult}
        />
      )}
      {contact && isHouseholdAdult && (
        <ListRow
          flush
          leading={<Avatar name={contact.name} />}
          title={contact.name}
          subtitle={t('contacts.householdAdult')}
        />
      )}
      {!isHouseholdAdult && (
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
      )}
      <PhoneField required control={control} name="phone" label={t('contacts.phone')} />
      <TextField
        required
        control={control}
        name="relationship"
        label={t('contacts.relationship', { name: person.firstName })}
        placeholder={t(
          isHouseholdAdult ? 'contacts.householdPlaceholder' : 'contacts.relationshipPlaceholder',
        )}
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
      {canHavePickups(person) && person.siblings.length > 0 && (
        <View>
          <SectionHeader flush title={t('contacts.alsoFor')} />
          {person.siblings.map((sibling) => (
            <SiblingRightsField key={sibling.id} control={control} sibling={sibling} />
          ))}
        </View>
      )}
    </RecordForm>
  )
}
