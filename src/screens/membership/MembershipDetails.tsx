import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { MembershipAction, MembershipResponse } from '../../api/generated'
import { UnpaidDuesNotice } from '../../checkout/dues/UnpaidDuesNotice'
import { Notice } from '../../components'
import { spacing } from '../../theme'
import { ChangeSheet } from './ChangeSheet'
import { ManageSection } from './ManageSection'
import { MembershipCard } from './MembershipCard'
import { NextChargeRow } from './NextChargeRow'
import { StatusNotices } from './StatusNotices'
import { VisitChart } from './VisitChart'

type Props = { membership: MembershipResponse }

export function MembershipDetails({ membership }: Props) {
  const { t } = useTranslation('membership')
  const [action, setAction] = useState<MembershipAction>()
  const { management } = membership
  return (
    <>
      <MembershipCard membership={membership} />
      <UnpaidDuesNotice membership={membership} />
      <StatusNotices membership={membership} onSelectAction={setAction} />
      {management && <NextChargeRow management={management} />}
      <VisitChart months={membership.visits} />
      {management ? (
        <ManageSection management={management} onSelectAction={setAction} />
      ) : (
        <Notice message={t('managedByHead')} style={styles.notice} />
      )}
      {management && action && (
        <ChangeSheet action={action} management={management} onClose={() => setAction(undefined)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
})
