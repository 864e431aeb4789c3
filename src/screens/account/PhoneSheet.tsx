import { useTranslation } from 'react-i18next'

import { useUpdatePhoneMutation, type AccountResponse } from '../../api/generated'
import {
  PhoneField,
  RemoteChangesNotice,
  SubmitSheet,
  useEditForm,
  useSnackbar,
} from '../../components'

type Props = {
  account: AccountResponse
  reloadAccount: () => Promise<AccountResponse>
  onClose: () => void
}

export function PhoneSheet({ account, reloadAccount, onClose }: Props) {
  const { t } = useTranslation(['account', 'common'])
  const showSnackbar = useSnackbar()
  const [updatePhone] = useUpdatePhoneMutation()
  const { form, remoteChanges, saveEdit } = useEditForm({
    record: account,
    reloadRecord: reloadAccount,
    createValues: ({ phone }) => ({ phone: phone ?? '' }),
    describeValues: ({ phone }) => ({ [t('phone.label')]: phone }),
  })

  async function savePhone() {
    const isSaved = await saveEdit(({ phone }, { version }) =>
      updatePhone({ phoneUpdate: { phone, version } }).unwrap(),
    )
    if (isSaved) {
      onClose()
      showSnackbar(t('phone.saved'))
    }
  }

  return (
    <SubmitSheet
      title={t('phone.title')}
      submitLabel={t('common:save')}
      form={form}
      onSubmit={savePhone}
      onClose={onClose}>
      <RemoteChangesNotice changes={remoteChanges} />
      <PhoneField
        required
        control={form.control}
        name="phone"
        label={t('phone.label')}
        hint={t('phone.hint')}
      />
    </SubmitSheet>
  )
}
