import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGetPersonQuery } from '../../api/generated'
import {
  Header,
  IconButton,
  ListSkeleton,
  PersonPhotoRow,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { ContactsSection } from './contacts/ContactsSection'
import { HealthSection } from './health/HealthSection'
import { InvitationRow } from './InvitationRow'
import { PermissionsSection } from './PermissionsSection'
import { PersonHeading } from './PersonHeading'

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { personId } = route.params
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const query = useGetPersonQuery({ personId })
  const editButton = query.currentData?.canEdit && (
    <IconButton
      icon="pencil-outline"
      label={t('person.edit')}
      onPress={() => navigation.navigate('PersonForm', { personId })}
    />
  )

  return (
    <Screen header={<Header title={t('title')} trailing={editButton} />}>
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />}>
        {(person) => (
          <ScrollContent onRefresh={query.refetch}>
            <PersonHeading person={person} />
            {person.canChangePhoto && <PersonPhotoRow person={person} />}
            <InvitationRow person={person} />
            <HealthSection person={person} />
            <ContactsSection person={person} />
            <PermissionsSection person={person} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  )
}
