import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { KnownAdult } from '../../api/generated'
import { OptionGroup } from '../../components'

type Props = { adults: KnownAdult[]; onSelect: (adult: KnownAdult | undefined) => void }

export function KnownAdultPicker({ adults, onSelect }: Props) {
  const { t } = useTranslation('family')
  const [selectedIndex, setSelectedIndex] = useState(-1)
  if (adults.length === 0) return null

  function selectIndex(index: number) {
    setSelectedIndex(index)
    if (index !== selectedIndex) onSelect(adults[index])
  }

  return (
    <OptionGroup
      label={t('contacts.who')}
      options={[
        ...adults.map(({ name }, index) => ({ value: index, label: name })),
        { value: -1, label: t('contacts.someoneElse') },
      ]}
      value={selectedIndex}
      onChange={selectIndex}
    />
  )
}
