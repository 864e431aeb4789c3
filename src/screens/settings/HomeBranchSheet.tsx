import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useListBranchesQuery, useUpdateMeMutation } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  BottomSheet,
  Button,
  ErrorNotice,
  ListSkeleton,
  QueryView,
  RadioRow,
  useOfflineReason,
  useSnackbar,
} from '../../components'

type Props = { onClose: () => void }

export function HomeBranchSheet({ onClose }: Props) {
  const { t } = useTranslation(['settings', 'common'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const { homeBranch } = useMe()
  const query = useListBranchesQuery()
  const [selectedBranch, setSelectedBranch] = useState(homeBranch)
  const [updateMe, { error, isLoading }] = useUpdateMeMutation()

  async function saveHomeBranch() {
    const result = await updateMe({ userUpdate: { homeBranchId: selectedBranch.id } })
    if (!result.error) {
      onClose()
      showSnackbar(t('homeBranch.saved', { branch: selectedBranch.name }))
    }
  }

  return (
    <BottomSheet
      visible
      title={t('homeBranch.title')}
      subtitle={t('homeBranch.hint')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common:save')}
            loading={isLoading}
            disabledReason={offlineReason}
            onPress={saveHomeBranch}
          />
        </>
      }>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(branches) => (
          <View role="radiogroup" aria-label={t('homeBranch.title')}>
            {branches.map((branch) => (
              <RadioRow
                key={branch.id}
                label={branch.name}
                description={branch.address}
                selected={branch.id === selectedBranch.id}
                onPress={() => setSelectedBranch(branch)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </BottomSheet>
  )
}
