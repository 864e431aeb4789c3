import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '../../api/errors'
import {
  api,
  useUpdatePersonPermissionsMutation,
  type PersonDetailResponse,
} from '../../api/generated'
import { SectionHeader, SwitchRow, useOfflineReason, useSnackbar } from '../../components'
import { useAppDispatch } from '../../redux/hooks'

type Props = { person: PersonDetailResponse }

export function PermissionsSection({ person }: Props) {
  const { t } = useTranslation('family')
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const offlineReason = useOfflineReason()
  const [updatePermissions] = useUpdatePersonPermissionsMutation()

  async function savePermission(canBookForDependents: boolean) {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getPerson', { personId: person.id }, (draft) => {
        draft.canBookForDependents = canBookForDependents
      }),
    )
    const { error } = await updatePermissions({
      personId: person.id,
      permissionsInput: { canBookForDependents },
    })
    if (error) {
      optimisticUpdate.undo()
      showSnackbar(getErrorMessage(error))
    }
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
        disabled={Boolean(offlineReason)}
        value={person.canBookForDependents}
        onChange={savePermission}
      />
    </>
  )
}
