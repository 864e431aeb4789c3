import { StyleSheet, View } from 'react-native'

import { OfferingCard } from '../../components'
import { formatAgeRange, joinDetails } from '../../formatting'
import { spacing } from '../../theme'
import { describeListing } from '../describeListing'
import type { Offering } from '../Offering'
import { getListTag } from './getListTag'
import { useOpenOffering } from './useOpenOffering'
import { useOtherBranchName } from './useOtherBranchName'

type Props = { offering: Offering; actionLabel?: string }

/** An event, or the featured program, as an item of a list. */
export function ListingCard({ offering, actionLabel }: Props) {
  const openOffering = useOpenOffering()
  const branchName = useOtherBranchName(offering.branch)
  const { schedule, price } = describeListing(offering)
  return (
    <View style={styles.container}>
      <OfferingCard
        category={offering.category}
        motif={offering.motif}
        categoryDetail={formatAgeRange(offering)}
        photoUrl={offering.photoUrl}
        title={offering.title}
        subtitle={joinDetails(schedule, actionLabel && price, branchName)}
        price={price}
        tag={getListTag(offering)}
        actionLabel={actionLabel}
        onPress={() => openOffering(offering)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
