import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PhoneField, SubmitSheet, useSnackbar } from '../components'
import { useAwaitedWrite } from '../writes/useAwaitedWrite'

type Props = { onClose: () => void }

export function PhoneSheet({ onClose }: Props) {
  const { t } = useTranslation(['safety', 'common', 'requests'])
  const showSnackbar = useSnackbar()
  const [updatePhone, write] = useAwaitedWrite('updatePhone')
  const form = useForm({ defaultValues: { phone: '' } })

  async function savePhone(phoneUpdate: { phone: string }) {
    await updatePhone({ phoneUpdate }, t('requests:subjects.phone'))
    onClose()
    showSnackbar(t('phone.saved'))
  }

  return (
    <SubmitSheet
      title={t('phone.title')}
      submitLabel={t('common:save')}
      form={form}
      write={write}
      onSubmit={savePhone}
      onClose={onClose}>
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
