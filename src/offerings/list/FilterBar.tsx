import { useState, type ReactNode } from 'react'

import { Chip, ChipRow, FilterSheet } from '../../components'
import type { Filter } from './Filter'

type Props = {
  filters: Filter[]
  resultLabel?: string
  /** Chips that apply without a sheet. */
  children?: ReactNode
}

export function FilterBar({ filters, resultLabel, children }: Props) {
  const [openIndex, setOpenIndex] = useState<number | null>(null)
  const openFilter = openIndex === null ? null : filters[openIndex]

  return (
    <>
      <ChipRow>
        {filters.map(({ title, valueLabel }, index) => (
          <Chip
            key={title}
            role="button"
            label={valueLabel ?? title}
            aria-label={valueLabel ? `${title}: ${valueLabel}` : title}
            selected={valueLabel !== undefined}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        {children}
      </ChipRow>
      {openFilter && (
        <FilterSheet
          visible
          title={openFilter.title}
          resultLabel={resultLabel}
          onClear={openFilter.isDefault ? undefined : openFilter.resetValue}
          onClose={() => setOpenIndex(null)}>
          {openFilter.controls}
        </FilterSheet>
      )}
    </>
  )
}
