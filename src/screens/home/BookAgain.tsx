import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { UsualClass } from '../../api/generated'
import { SectionHeader, useNow } from '../../components'
import { useSyncedPart } from '../../redux/offline/useSyncedPart'
import { UsualClassRow } from './UsualClassRow'
import { UsualClassSheet } from './UsualClassSheet'

export function BookAgain() {
  const { t } = useTranslation('home')
  const now = useNow(60_000)
  const { data = [] } = useSyncedPart('usualClasses')
  // Not an id: the sheet must stay open when its class leaves the list.
  const [selectedClass, setSelectedClass] = useState<UsualClass | null>(null)
  const usualClasses = data.filter(({ startsAt }) => Date.parse(startsAt) > now)

  return (
    <>
      {usualClasses.length > 0 && <SectionHeader large title={t('bookAgain')} />}
      {usualClasses.map((usualClass) => (
        <UsualClassRow
          key={usualClass.id}
          usualClass={usualClass}
          onBook={() => setSelectedClass(usualClass)}
        />
      ))}
      {selectedClass && (
        <UsualClassSheet usualClass={selectedClass} onClose={() => setSelectedClass(null)} />
      )}
    </>
  )
}
