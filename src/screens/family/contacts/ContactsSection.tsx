import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { PersonDetailResponse } from '../../../api/generated'
import { ListRow, SectionHeader, Tag } from '../../../components'
import { joinDetails } from '../../../formatting'
import type { ContactRole } from '../../../navigation/params'
import { canHavePickups, listContacts, ROLE_ICONS } from './contactRoles'

type Props = { person: PersonDetailResponse }

export function ContactsSection({ person }: Props) {
  const { t } = useTranslation(['family', 'common', 'safety'])
  const navigation = useNavigation()
  const roles: ContactRole[] = canHavePickups(person) ? ['emergency', 'pickup'] : ['emergency']
  return (
    <>
      <SectionHeader title={t('contacts.title')} />
      {roles.map((role) => {
        const adults =
          role === 'pickup'
            ? person.pickupAdults
            : listContacts(person, role).filter(({ isRestricted }) => !isRestricted)
        const names = adults.map(({ name }) => name)
        return (
          <ListRow
            key={role}
            chevron
            icon={ROLE_ICONS[role]}
            title={t(`contacts.${role}.title`)}
            subtitle={joinDetails(...names) || t('contacts.none')}
            trailing={names.length === 0 && <Tag label={t('common:add')} tone="warning" />}
            onPress={() => navigation.navigate('Contacts', { personId: person.id, role })}
          />
        )
      })}
      {person.isMinor && (
        <ListRow
          chevron
          icon="hand-back-right-outline"
          title={t('safety:restrictions.title')}
          subtitle={
            joinDetails(...person.pickupRestrictions.map(({ name }) => name)) ||
            t('safety:restrictions.none')
          }
          onPress={() => navigation.navigate('Restrictions', { personId: person.id })}
        />
      )}
    </>
  )
}
