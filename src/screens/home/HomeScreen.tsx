import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { api } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useRegistrations, useSchedule } from '../../api/storedQueries'
import { Logo } from '../../assets/artwork/Logo'
import { OpeningStatusLink } from '../../branches/OpeningStatusLink'
import { Header, IconButton, OfflineBanner, Screen, Text } from '../../components'
import { useIsOnline } from '../../redux/connectivity'
import { useAppDispatch } from '../../redux/hooks'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { radii, spacing, useStyles, type Theme } from '../../theme'
import { ActionNotices } from './ActionNotices'
import { BookAgain } from './BookAgain'
import { ClosureNotice } from './ClosureNotice'
import { FloatingCards } from './FloatingCards'
import { HeroBackground } from './HeroBackground'
import { LatestUpdates } from './LatestUpdates'
import { StaffSection } from './StaffSection'
import { TileRow } from './TileRow'
import { memberTiles } from './tiles'
import { UpNext } from './UpNext'
import { UrgentUpdateNotices } from './UrgentUpdateNotices'

export function HomeScreen() {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()
  const dispatch = useAppDispatch()
  const { features, firstName } = useMe()
  const hasStaffTools = features.includes('attendance')
  const balance = useSyncedPart('balance')
  const schedule = useSchedule()
  const registrations = useRegistrations('upcoming')
  const updates = useSyncedPart('latestUpdates')
  const closures = useSyncedPart('closures')
  const unreadCount = useSyncedPart('unreadCount').data ?? 0

  function refetchQueries() {
    dispatch(api.util.invalidateTags(['sessions']))
    return schedule.refetch()
  }

  return (
    <Screen
      scrollable
      onRefresh={refetchQueries}
      offlineMessage={null}
      header={
        <Header
          title={<Logo />}
          leading="menu"
          trailing={
            <IconButton
              icon="bell-outline"
              label={
                unreadCount > 0 ? t('unreadNotifications', { unreadCount }) : t('notifications')
              }
              badgeCount={unreadCount}
              onPress={() => navigation.navigate('Notifications')}
            />
          }
          background={<HeroBackground />}
        />
      }>
      <Text role="heading" variant="headline" color="onHeader" style={styles.greeting}>
        {t('greeting', { name: firstName })}
      </Text>
      <OpeningStatusLink />
      <FloatingCards balance={balance.data} registrations={registrations.data ?? []} />
      <View style={styles.body}>
        <View style={styles.shortcuts}>
          {!isOnline && (
            <View style={styles.banner}>
              <OfflineBanner updatedAt={schedule.fulfilledTimeStamp} />
            </View>
          )}
          {closures.data?.map((closure) => (
            <ClosureNotice key={closure.id} closure={closure} />
          ))}
          <UrgentUpdateNotices />
          <ActionNotices registrations={registrations.data ?? []} />
          {hasStaffTools && <StaffSection style={styles.staffSection} />}
          <TileRow tiles={memberTiles} title={hasStaffTools ? t('forYou') : undefined} />
        </View>
        <UpNext schedule={schedule} emptyTitle={hasStaffTools ? t('noOwnBookings') : undefined} />
        <BookAgain />
        <LatestUpdates query={updates} />
      </View>
    </Screen>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    greeting: { paddingHorizontal: spacing.gutter },
    // The overlap closes the seam through which HeroBackground would show at a fractional offset.
    body: {
      flexGrow: 1,
      marginTop: -1,
      paddingBottom: spacing.xl,
      backgroundColor: colors.background,
    },
    shortcuts: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
    staffSection: { marginHorizontal: -spacing.gutter, marginTop: -spacing.md },
    banner: { overflow: 'hidden', borderRadius: radii.card },
  })
}
