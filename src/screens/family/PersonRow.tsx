import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { HouseholdMember, PersonResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { Avatar, ListRow } from '../../components'
import { formatFullName, joinDetails } from '../../formatting'

type Props = { person: HouseholdMember & Partial<PersonResponse> }

export function PersonRow({ person }: Props) {
  const { t } = useTranslation(['family', 'common'])
  const navigation = useNavigation()
  const me = useMe()
  const needsContact = person.isMinor && !person.hasEmergencyContact
  return (
    <ListRow
      chevron
      leading={<Avatar name={person.firstName} colorIndex={person.colorIndex} />}
      title={formatFullName(person)}
      titleVariant="heading"
      subtitle={joinDetails(
        person.id === me.personId && t('common:you'),
        t(`relationships.${person.relationship}`),
        person.isMinor && t('age', { count: person.age }),
      )}
      tags={needsContact ? [{ label: t('needsEmergencyContact'), tone: 'warning' }] : []}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
    />
  )
}
