import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { OptionGroup } from '../../components'
import { formatCurrency } from '../../formatting'
import type { Filter } from '../../offerings/list/Filter'

/** Both ends are inclusive. */
type PriceRange = { minPriceCents?: number; maxPriceCents?: number }

const PRICE_RANGES: PriceRange[] = [
  {},
  { maxPriceCents: 0 },
  { maxPriceCents: 1000 },
  { minPriceCents: 1000, maxPriceCents: 2500 },
  { minPriceCents: 2500 },
]

export function usePriceFilter(): Filter<PriceRange> {
  const { t } = useTranslation(['events', 'common'])
  const { currency } = useMe().homeBranch
  const [rangeIndex, setRangeIndex] = useState(0)
  const isDefault = rangeIndex === 0

  function formatRange({ minPriceCents, maxPriceCents }: PriceRange): string {
    if (maxPriceCents === 0) return t('common:free')
    const min = minPriceCents && formatCurrency(minPriceCents, currency)
    const max = maxPriceCents && formatCurrency(maxPriceCents, currency)
    if (min && max) return `${min} – ${max}`
    if (max) return t('price.upTo', { max })
    return min ? t('price.from', { min }) : t('price.any')
  }

  return {
    title: t('price.title'),
    valueLabel: isDefault ? undefined : formatRange(PRICE_RANGES[rangeIndex]),
    isDefault,
    params: PRICE_RANGES[rangeIndex],
    resetValue: () => setRangeIndex(0),
    controls: (
      <OptionGroup
        label={t('price.label')}
        options={PRICE_RANGES.map((range, index) => ({ value: index, label: formatRange(range) }))}
        value={rangeIndex}
        onChange={setRangeIndex}
      />
    ),
  }
}
