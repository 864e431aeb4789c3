import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { ListRow } from '../../components'

type Props = { registration: RegistrationResponse }

/** Links to each participant's Day screen, except for the user's own class booking. */
export function DayLinks({
  registration: { id: registrationId, kind, status, participants },
}: Props) {
  const { t } = useTranslation('day')
  const navigation = useNavigation()
  const { personId } = useMe()
  if (status !== 'confirmed') return null
  return participants
    .filter(({ id }) => kind === 'program' || (kind === 'class' && id !== personId))
    .map(({ id, firstName }) => (
      <ListRow
        chevron
        key={id}
        icon="timeline-clock-outline"
        title={t('link.title', { name: firstName })}
        subtitle={t('link.subtitle')}
        onPress={() => navigation.navigate('ParticipantDay', { registrationId, personId: id })}
      />
    ))
}
