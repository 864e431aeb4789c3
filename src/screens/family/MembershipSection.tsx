import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { HouseholdResponse } from '../../api/generated'
import { CallButton, ListRow, MembershipStatusTag, Notice, SectionHeader } from '../../components'
import { joinDetails } from '../../formatting'
import { spacing } from '../../theme'

type Props = { household: HouseholdResponse }

export function MembershipSection({ household }: Props) {
  const { t } = useTranslation('family')
  const navigation = useNavigation()
  const { branch, membershipStatus: status } = household
  return (
    <>
      <SectionHeader title={t('membership.title')} />
      <ListRow
        icon="card-account-details-outline"
        title={household.membershipType}
        subtitle={joinDetails(t('membership.size', { count: household.maxSize }), household.number)}
        trailing={<MembershipStatusTag status={status} />}
        chevron
        onPress={() => navigation.navigate('Membership')}
      />
      <ListRow
        icon="map-marker-outline"
        title={branch.name}
        subtitle={branch.phone}
        trailing={<CallButton name={branch.name} phone={branch.phone} />}
      />
      {status !== 'active' && (
        <Notice tone="warning" message={t('membership.inactive')} style={styles.notice} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
})
