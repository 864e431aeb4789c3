import { useTranslation } from 'react-i18next'

import type { EmailInput } from '../../api/generated'
import { EmailSheet, useSnackbar } from '../../components'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'

type Props = { onClose: () => void }

export function EmailChangeSheet({ onClose }: Props) {
  const { t } = useTranslation(['account', 'requests'])
  const showSnackbar = useSnackbar()
  const [requestEmailChange, write] = useAwaitedWrite('requestEmailChange')

  async function sendLink(emailInput: EmailInput) {
    await requestEmailChange(
      { emailInput },
      t('requests:subjects.emailChange', { email: emailInput.email }),
    )
    onClose()
    showSnackbar(t('email.sent'))
  }

  return (
    <EmailSheet
      title={t('email.change')}
      label={t('email.label')}
      hint={t('email.hint')}
      submitLabel={t('email.send')}
      onSubmit={sendLink}
      write={write}
      onClose={onClose}
    />
  )
}
