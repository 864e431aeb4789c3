import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CheckoutState } from '../../../api/generated'
import { ListRow } from '../../../components'
import {
  getActivity,
  getActivityTitle,
  groupByActivity,
  listUnfinishedRegistrations,
  type Activity,
} from '../../orderItems'
import { AddProgramSheet } from './AddProgramSheet'

type Props = { checkout: CheckoutState; onSelect: (activity: Activity) => void }

/** Reopens the first step for an activity of the order, or for another program. */
export function ActivityRows({ checkout, onSelect }: Props) {
  const { t } = useTranslation('wizard')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      {groupByActivity(listUnfinishedRegistrations(checkout)).map(([first]) => (
        <ListRow
          key={first.id}
          chevron
          icon="pencil-outline"
          title={t('review.change', { title: getActivityTitle(first) })}
          onPress={() => onSelect(getActivity(first))}
        />
      ))}
      <ListRow
        chevron
        icon="plus"
        title={t('addProgram.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddProgramSheet
          branchId={checkout.registration.branch.id}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
