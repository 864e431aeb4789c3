import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { AvatarStack, ListRow, SectionHeader } from '../../components'
import { formatList } from '../../formatting'
import type { Offering } from '../Offering'
import { getRegistrationTag } from '../offeringTags'

type Props = { offering: Offering }

export function HouseholdRegistrations({ offering }: Props) {
  const { t } = useTranslation('offerings')
  const navigation = useNavigation()
  if (offering.registrations.length === 0) return null
  return (
    <>
      <SectionHeader title={t('detail.registrations')} />
      {offering.registrations.map((registration) => (
        <ListRow
          key={registration.id}
          chevron
          title={formatList(registration.participants.map(({ firstName }) => firstName))}
          tags={[getRegistrationTag(offering, registration)]}
          trailing={<AvatarStack people={registration.participants} />}
          onPress={() =>
            navigation.navigate('RegistrationDetail', { registrationId: registration.id })
          }
        />
      ))}
    </>
  )
}
