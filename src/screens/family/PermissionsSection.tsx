import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { api, type PersonDetailResponse } from '../../api/generated'
import { SectionHeader, SwitchRow, useOfflineReason, WriteNotice } from '../../components'
import { useAppDispatch } from '../../redux/hooks'
import { spacing } from '../../theme'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'

type Props = { person: PersonDetailResponse }

export function PermissionsSection({ person }: Props) {
  const { t } = useTranslation(['family', 'requests'])
  const dispatch = useAppDispatch()
  const offlineReason = useOfflineReason()
  const [sentValue, setSentValue] = useState<boolean>()
  const write = useIdempotentWrite('updatePersonPermissions', {
    scope: person.id,
    onSuccess: cacheSentValue,
  })

  // Without it, the switch would show the previous value until the refetch ends.
  function cacheSentValue() {
    dispatch(
      api.util.updateQueryData('getPerson', { personId: person.id }, (draft) => {
        draft.canBookForDependents = sentValue ?? draft.canBookForDependents
      }),
    )
  }

  function savePermission(canBookForDependents: boolean) {
    setSentValue(canBookForDependents)
    write.send(
      { personId: person.id, permissionsInput: { canBookForDependents } },
      t('requests:subjects.changedRecord', { name: person.firstName }),
    )
  }

  if (person.canBookForDependents === null) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('permissions.title')} />
      <SwitchRow
        icon="account-child-outline"
        label={t('permissions.label')}
        description={offlineReason ?? t('permissions.description', { name: person.firstName })}
        disabled={Boolean(offlineReason) || write.isLocked}
        value={
          write.isLocked ? (sentValue ?? person.canBookForDependents) : person.canBookForDependents
        }
        onChange={savePermission}
      />
      <WriteNotice write={write} style={styles.notice} />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
