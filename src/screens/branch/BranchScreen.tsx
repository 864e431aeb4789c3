import { useTranslation } from 'react-i18next'

import { useGetBranchHoursQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import { useHomeBranchHours } from '../../branches/useHomeBranchHours'
import {
  Header,
  IconButton,
  ListSkeleton,
  QueryView,
  Screen,
  useExternalApps,
} from '../../components'
import type { ScreenProps } from '../../navigation/params'
import { BranchDetails } from './BranchDetails'

export function BranchScreen({ route }: ScreenProps<'Branch'>) {
  const { t } = useTranslation(['branch', 'updates'])
  const { callPhone } = useExternalApps()
  const { homeBranch } = useMe()
  const { branchId = homeBranch.id, spaceId } = route.params ?? {}
  const query = useGetBranchHoursQuery({ id: branchId })
  const storedHours = useHomeBranchHours()
  const hours = query.currentData ?? (branchId === homeBranch.id ? storedHours : undefined)
  const callButton = hours && (
    <IconButton
      icon="phone-outline"
      label={t('updates:contact.call')}
      onPress={() => callPhone(hours.branch.phone)}
    />
  )
  return (
    <Screen
      header={
        <Header title={hours?.branch.name ?? t('title')} leading="back" trailing={callButton} />
      }>
      {hours ? (
        <BranchDetails hours={hours} firstSpaceId={spaceId} onRefresh={query.refetch} />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  )
}
