import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { PersonDetailResponse } from '../../../api/generated'
import { ListRow, SectionHeader, Tag } from '../../../components'
import type { ContactRole } from '../../../navigation/params'
import { canHavePickups, listContacts, ROLE_ICONS } from './contactRoles'

type Props = { person: PersonDetailResponse }

export function ContactsSection({ person }: Props) {
  const { t } = useTranslation(['family', 'common'])
  const navigation = useNavigation()
  const roles: ContactRole[] = canHavePickups(person) ? ['emergency', 'pickup'] : ['emergency']
  return (
    <>
      <SectionHeader title={t('contacts.title')} />
      {roles.map((role) => {
        const names = listContacts(person, role).map(({ name }) => name)
        return (
          <ListRow
            key={role}
            chevron
            icon={ROLE_ICONS[role]}
            title={t(`contacts.${role}.title`)}
            subtitle={names.join(', ') || t('contacts.none')}
            trailing={names.length === 0 && <Tag label={t('common:add')} tone="warning" />}
            onPress={() => navigation.navigate('Contacts', { personId: person.id, role })}
          />
        )
      })}
    </>
  )
}
