import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, Text, TrackScreen, useExternalApps } from '../../components'
import { spacing } from '../../theme'

type Props = { storeUrl: string }

export function UpdateRequiredScreen({ storeUrl }: Props) {
  const { t } = useTranslation('navigation')
  const navigation = useNavigation()
  const { openWebPage } = useExternalApps()

  return (
    <TrackScreen>
      <Text role="heading" variant="headline" style={styles.title}>
        {t('update.title')}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {t('update.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="inverse"
          label={t('update.action')}
          onPress={() => openWebPage(storeUrl)}
        />
        <Button
          variant="outline"
          icon="barcode"
          label={t('menu.memberCards')}
          onPress={() => navigation.navigate('MemberCards')}
        />
        <Button
          variant="outline"
          icon="ticket-outline"
          label={t('update.tickets')}
          onPress={() => navigation.navigate('UpcomingTickets')}
        />
      </View>
    </TrackScreen>
  )
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.gutter },
  message: { marginTop: spacing.sm },
  actions: { marginTop: spacing.xxl, gap: spacing.lg },
})
