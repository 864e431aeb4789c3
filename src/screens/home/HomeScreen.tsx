import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { useSchedule } from '../../api/storedQueries'
import { Logo } from '../../assets/artwork/Logo'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { Header, Screen, Text } from '../../components'
import { UpNext } from './UpNext'

export function HomeScreen() {
  const { t } = useTranslation('home')
  const me = useMe()
  const schedule = useSchedule()
  return (
    <Screen
      scrollable
      onRefresh={schedule.refetch}
      header={
        <Header title={<Logo />} leading="menu" background={<TrackArtwork variant="corner" />}>
          <Text role="heading" variant="headline">
            {t('greeting', { name: me.firstName })}
          </Text>
        </Header>
      }>
      <UpNext schedule={schedule} />
    </Screen>
  )
}
