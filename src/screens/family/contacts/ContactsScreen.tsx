import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ContactResponse } from '../../../api/generated'
import { CallButton, EmptyState, IconButton, ListRow, ScrollContent } from '../../../components'
import type { ScreenProps } from '../../../navigation/params'
import { AddButton } from '../AddButton'
import { PersonFrame } from '../PersonFrame'
import { PersonIntro } from '../PersonIntro'
import { listContacts, ROLE_ICONS } from './contactRoles'

export function ContactsScreen({ route }: ScreenProps<'Contacts'>) {
  const { personId, role } = route.params
  const { t } = useTranslation(['family', 'safety'])
  const navigation = useNavigation()
  const openForm = (contactId?: string) =>
    navigation.navigate('ContactForm', { personId, role, contactId })
  const addAction = { label: t('contacts.add'), onPress: () => openForm() }

  function renderContact({ id, name, phone, relationship, isRestricted }: ContactResponse) {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={`${relationship}\n${phone}`}
        tags={isRestricted ? [{ label: t('safety:restrictions.title'), tone: 'error' }] : []}
        trailing={
          <>
            <IconButton
              icon="pencil-outline"
              label={t('contacts.editNamed', { name })}
              onPress={() => openForm(id)}
            />
            <CallButton name={name} phone={phone} />
          </>
        }
      />
    )
  }

  return (
    <PersonFrame personId={personId} title={t(`contacts.${role}.title`)}>
      {(person, refetch) => {
        const contacts = listContacts(person, role)
        const name = person.firstName
        const head = person.pickupAdults.find(({ relationship }) => relationship === null)
        return (
          <ScrollContent onRefresh={refetch}>
            <PersonIntro
              person={person}
              description={t(`contacts.${role}.description`, { name })}
            />
            {role === 'pickup' && head && (
              <ListRow title={head.name} subtitle={t('relationships.self')} />
            )}
            {contacts.map(renderContact)}
            {contacts.length > 0 ? (
              <AddButton {...addAction} />
            ) : (
              <EmptyState
                icon={ROLE_ICONS[role]}
                message={t(`contacts.${role}.empty`, { name })}
                action={addAction}
              />
            )}
          </ScrollContent>
        )
      }}
    </PersonFrame>
  )
}
