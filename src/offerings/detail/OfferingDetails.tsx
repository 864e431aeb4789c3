import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { CategoryLabel, ScrollContent, TagList, Text } from '../../components'
import { formatAgeRange } from '../../formatting'
import { spacing } from '../../theme'
import { describeListing } from '../describeListing'
import type { Offering } from '../Offering'
import { getAvailabilityTag } from '../offeringTags'
import { useRefetchAtDeadlines } from '../useRefetchAtDeadlines'
import { HouseholdRegistrations } from './HouseholdRegistrations'
import { OfferingFooter } from './OfferingFooter'
import { OfferingRows } from './OfferingRows'

type Props = {
  offering: Offering
  onRefresh: () => unknown
  /** Rows that only this kind of offering has. */
  children?: ReactNode
}

/** The content and footer of the detail screen of a program, a program group or an event. */
export function OfferingDetails({ offering, onRefresh, children }: Props) {
  const { t } = useTranslation('offerings')
  const { kind, category, motif, photoUrl, description, priceCents, waitlistCount, group } =
    offering
  const hasWaitlist = offering.availability === 'full' && waitlistCount > 0
  const waitlistTags = hasWaitlist ? [{ label: t('tags.waiting', { count: waitlistCount }) }] : []
  useRefetchAtDeadlines([offering], onRefresh)

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <CategoryArtwork
          category={category}
          motif={motif}
          photoUrl={photoUrl}
          height={photoUrl ? 200 : 132}
        />
        <View style={styles.heading}>
          <CategoryLabel category={category} motif={motif} detail={formatAgeRange(offering)} />
          <Text role="heading" variant="headline">
            {offering.title}
          </Text>
          {description ? <Text color="textSecondary">{description}</Text> : null}
          <View style={styles.priceRow}>
            <Text variant="title">
              {describeListing(offering).price}
              {priceCents > 0 && !group && (
                <Text variant="bodySmall" color="textSecondary">
                  {` ${t(`${kind}.priceUnit`)}`}
                </Text>
              )}
            </Text>
            <TagList tags={[getAvailabilityTag(offering), ...waitlistTags]} />
          </View>
        </View>
        {!group && <HouseholdRegistrations offering={offering} />}
        {!group && <OfferingRows offering={offering} />}
        {children}
      </ScrollContent>
      <OfferingFooter offering={offering} />
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
})
