import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { Logo } from '../../assets/artwork/Logo'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { Header, Screen, SectionHeader, Text } from '../../components'

export function HomeScreen() {
  const { t } = useTranslation('home')
  const me = useMe()
  return (
    <Screen
      scrollable
      header={
        <Header title={<Logo />} leading="menu" background={<TrackArtwork variant="corner" />}>
          <Text role="heading" variant="headline">
            {t('greeting', { name: me.firstName })}
          </Text>
        </Header>
      }>
      <SectionHeader large title={t('upNext')} />
    </Screen>
  )
}
