import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { api, useListBranchesQuery } from '../../api/generated'
import { useMe } from '../../api/MeContext'
import {
  BottomSheet,
  Button,
  FormLock,
  ListSkeleton,
  QueryView,
  RadioRow,
  RemoteChangesNotice,
  useEditForm,
  useOfflineReason,
  useSnackbar,
  WriteNotice,
} from '../../components'
import { spacing } from '../../theme'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'

type Props = { onClose: () => void }

export function HomeBranchSheet({ onClose }: Props) {
  const { t } = useTranslation(['settings', 'common', 'requests'])
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const me = useMe()
  const query = useListBranchesQuery()
  const [fetchMe] = api.endpoints.getMe.useLazyQuery()
  const [updateMe, write] = useAwaitedWrite('updateMe')
  const [error, setError] = useState<unknown>()
  const { form, remoteChanges, saveEdit } = useEditForm({
    record: me,
    reloadRecord: () => fetchMe().unwrap(),
    createValues: ({ homeBranchId }) => ({ homeBranchId }),
    describeValues: ({ homeBranchId }) => ({
      [t('homeBranch.title')]: getBranchName(homeBranchId),
    }),
  })
  const { field } = useController({ control: form.control, name: 'homeBranchId' })

  function getBranchName(branchId: string): string {
    return (query.currentData?.find(({ id }) => id === branchId) ?? me.homeBranch).name
  }

  async function saveHomeBranch() {
    setError(undefined)
    const isSaved = await saveEdit((values, { version }) =>
      updateMe({ userUpdate: { ...values, version } }, t('requests:subjects.homeBranch')),
    ).catch(setError)
    if (isSaved) {
      onClose()
      showSnackbar(t('homeBranch.saved', { branch: getBranchName(field.value) }))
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
          <WriteNotice write={{ ...write, error }} />
          <Button
            label={t('common:save')}
            loading={form.formState.isSubmitting || write.isLocked}
            disabled={!query.currentData}
            disabledReason={offlineReason}
            onPress={form.handleSubmit(saveHomeBranch)}
          />
        </>
      }>
      <RemoteChangesNotice changes={remoteChanges} style={styles.notice} />
      <FormLock isLocked={write.isLocked}>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {(branches) => (
            <View role="radiogroup" aria-label={t('homeBranch.title')}>
              {branches.map((branch) => (
                <RadioRow
                  key={branch.id}
                  label={branch.name}
                  description={branch.address}
                  selected={branch.id === field.value}
                  onPress={() => field.onChange(branch.id)}
                />
              ))}
            </View>
          )}
        </QueryView>
      </FormLock>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
})
