import { useTranslation } from 'react-i18next'

import type { AccountResponse } from '../../api/generated'
import {
  PhoneField,
  RemoteChangesNotice,
  SubmitSheet,
  useEditForm,
  useSnackbar,
} from '../../components'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'

type Props = {
  account: AccountResponse
  reloadAccount: () => Promise<AccountResponse>
  onClose: () => void
}

export function PhoneSheet({ account, reloadAccount, onClose }: Props) {
  const { t } = useTranslation(['account', 'common', 'requests'])
  const showSnackbar = useSnackbar()
  const [updatePhone, write] = useAwaitedWrite('updatePhone')
  const { form, remoteChanges, saveEdit } = useEditForm({
    record: account,
    reloadRecord: reloadAccount,
    createValues: ({ phone }) => ({ phone: phone ?? '' }),
    describeValues: ({ phone }) => ({ [t('phone.label')]: phone }),
  })

  async function savePhone() {
    const isSaved = await saveEdit(({ phone }, { version }) =>
      updatePhone({ phoneUpdate: { phone, version } }, t('requests:subjects.phone')),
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
      write={write}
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
