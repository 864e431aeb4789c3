import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ClosureResponse } from '../../api/generated'
import { DateBadge, ListRow, SectionHeader, Text, useExternalApps } from '../../components'
import { formatPeriod, formatTime, joinDetails } from '../../formatting'
import { spacing } from '../../theme'

type Props = { closure: ClosureResponse }

export function ClosureDetails({ closure }: Props) {
  const { t } = useTranslation('updates')
  const navigation = useNavigation()
  const { callPhone } = useExternalApps()
  const { branch, spaceName, reason, affectedSessions } = closure
  return (
    <>
      <View style={styles.heading}>
        <Text variant="label" color="link">
          {joinDetails(
            spaceName && branch.name,
            formatPeriod(closure.startsAt, closure.endsAt, branch.timezone),
          )}
        </Text>
        <Text role="heading" variant="headline">
          {t('closure.headline', { name: spaceName ?? branch.name })}
        </Text>
        {reason !== '' && <Text selectable>{reason}</Text>}
      </View>
      <SectionHeader title={t('closure.yourPlans')} />
      {affectedSessions.length === 0 && (
        <ListRow icon="calendar-check-outline" title={t('closure.unaffected')} />
      )}
      {affectedSessions.map(({ registrationId, title, startsAt, firstNames, isCancelled }) => (
        <ListRow
          key={`${registrationId}/${startsAt}`}
          chevron
          leading={<DateBadge instant={startsAt} timeZone={branch.timezone} />}
          title={title}
          titleVariant="heading"
          subtitle={joinDetails(
            t(isCancelled ? 'closure.cancelled' : 'closure.endsEarly'),
            formatTime(startsAt, branch.timezone),
            firstNames.join(', '),
          )}
          onPress={() => navigation.navigate('RegistrationDetail', { registrationId })}
        />
      ))}
      <SectionHeader title={t('closure.questions')} />
      <ListRow
        chevron
        role="link"
        icon="phone-outline"
        title={t('contact.call')}
        subtitle={branch.phone}
        onPress={() => callPhone(branch.phone)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
})
