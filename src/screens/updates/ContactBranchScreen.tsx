import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useMe } from '../../api/MeContext'
import { TrackArtwork } from '../../assets/artwork/TrackArtwork'
import { useHomeBranchHours } from '../../branches/useHomeBranchHours'
import { WeeklyHoursRow } from '../../branches/WeeklyHoursRow'
import {
  Button,
  Header,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  useExternalApps,
} from '../../components'
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme'

/** Reads only stored data, so it needs no network. */
export function ContactBranchScreen() {
  const { t } = useTranslation('updates')
  const { address, hours, name, phone } = useMe().homeBranch
  const weeklyHours = useHomeBranchHours()?.branch.weeklyHours ?? []
  const { callPhone, openMap } = useExternalApps()
  return (
    <Screen
      scrollable
      header={
        <Header title={t('contact.title')} background={<TrackArtwork variant="corner" />}>
          <Text variant="label" color="textSecondary" style={styles.label}>
            {t('contact.homeBranch')}
          </Text>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {name}
          </Text>
        </Header>
      }
      footer={<Button icon="phone" label={t('contact.call')} onPress={() => callPhone(phone)} />}>
      <ListRow
        chevron
        icon="phone-outline"
        title={phone}
        subtitle={t('contact.frontDesk')}
        onPress={() => callPhone(phone)}
      />
      <ListRow
        chevron
        icon="map-marker-outline"
        title={address}
        subtitle={t('contact.directions')}
        onPress={() => openMap(address)}
      />
      <SectionHeader title={t('contact.hours')} />
      <WeeklyHoursRow branch={{ hours, weeklyHours }} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xxl },
})
