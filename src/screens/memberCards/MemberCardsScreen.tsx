import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { PassPager, PassScreen } from '../../components'
import { MemberCard } from './MemberCard'

export function MemberCardsScreen() {
  const { t } = useTranslation('memberCards')
  const { householdMembers, personId } = useMe()
  const members = [
    ...householdMembers.filter(({ id }) => id === personId),
    ...householdMembers.filter(({ id }) => id !== personId),
  ]
  return (
    <PassScreen title={t('title')} offlineMessage={t('offline')}>
      <PassPager
        passes={members}
        renderPass={(member) => <MemberCard member={member} />}
        getCaption={() => t('instructions')}
      />
    </PassScreen>
  )
}
