import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useMe } from '../../api/MeContext'
import { ListRow } from '../../components'
import { HomeBranchSheet } from './HomeBranchSheet'

export function HomeBranchRow() {
  const { t } = useTranslation('settings')
  const { homeBranch } = useMe()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <ListRow
        chevron
        icon="map-marker-outline"
        title={t('homeBranch.title')}
        subtitle={homeBranch.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HomeBranchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
