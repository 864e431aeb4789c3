import { useTranslation } from 'react-i18next'

import type { SpaceDetail } from '../../api/generated'
import { Chip, ChipGroup } from '../../components'
import { formatPrice } from '../../formatting'

type Props = {
  space: SpaceDetail
  /** Undefined is the whole space. */
  sectionCount: number | undefined
  onChange: (sectionCount: number | undefined) => void
}

/** How many lanes or sections to rent. It is hidden if only the whole space is for rent. */
export function SectionPicker({ space, sectionCount, onChange }: Props) {
  const { t } = useTranslation('rentals')
  if (space.sectionHourlyCents === null) return null

  const partialCounts = Array.from({ length: space.sectionCount - 1 }, (_, index) => index + 1)
  const formatCount = (count: number) => t(`sections.${space.sectionUnit}`, { count })
  const price = formatPrice(space.sectionHourlyCents, space.branch.currency)
  return (
    <ChipGroup role="radiogroup" label={t('sections.label', { unit: formatCount(1), price })}>
      {[undefined, ...partialCounts].map((count) => (
        <Chip
          key={count ?? 'whole'}
          label={count ? formatCount(count) : t('sections.whole')}
          selected={count === sectionCount}
          onPress={() => onChange(count)}
        />
      ))}
    </ChipGroup>
  )
}
