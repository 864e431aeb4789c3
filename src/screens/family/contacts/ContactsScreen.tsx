import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import {
  Button,
  CallButton,
  EmptyState,
  IconButton,
  ListRow,
  ScreenFooter,
  ScrollContent,
} from '../../../components'
import { joinDetails } from '../../../formatting'
import type { ScreenProps } from '../../../navigation/params'
import { PersonFrame } from '../PersonFrame'
import { PersonIntro } from '../PersonIntro'
import { listContacts, ROLE_ICONS } from './contactRoles'

export function ContactsScreen({ route }: ScreenProps<'Contacts'>) {
  const { personId, role } = route.params
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const openForm = (contactId?: string) =>
    navigation.navigate('ContactForm', { personId, role, contactId })

  return (
    <PersonFrame personId={personId} title={t(`contacts.${role}.title`)}>
      {(person, refetch) => (
        <>
          <ScrollContent onRefresh={refetch}>
            <PersonIntro
              person={person}
              description={t(`contacts.${role}.description`, { name: person.firstName })}
            />
            {listContacts(person, role).map(({ id, name, phone, relationship }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={joinDetails(relationship, phone)}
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
            ))}
            {listContacts(person, role).length === 0 && (
              <EmptyState
                icon={ROLE_ICONS[role]}
                message={t(`contacts.${role}.empty`, { name: person.firstName })}
              />
            )}
          </ScrollContent>
          <ScreenFooter>
            <Button icon="plus" label={t('contacts.add')} onPress={() => openForm()} />
          </ScreenFooter>
        </>
      )}
    </PersonFrame>
  )
}
