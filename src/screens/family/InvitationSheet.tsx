import { useTranslation } from 'react-i18next'

import type { EmailInput, PersonDetailResponse } from '../../api/generated'
import { EmailSheet, useSnackbar } from '../../components'
import { useAwaitedWrite } from '../../writes/useAwaitedWrite'

type Props = { person: PersonDetailResponse; title: string; onClose: () => void }

export function InvitationSheet({ person, title, onClose }: Props) {
  const { t } = useTranslation(['account', 'requests'])
  const showSnackbar = useSnackbar()
  const [inviteAdult, write] = useAwaitedWrite('inviteAdult', person.id)
  const name = person.firstName

  async function sendInvitation(emailInput: EmailInput) {
    await inviteAdult(
      { personId: person.id, emailInput },
      t('requests:subjects.invitation', { name }),
    )
    onClose()
    showSnackbar(t('invitation.sent', { email: emailInput.email }))
  }

  return (
    <EmailSheet
      title={title}
      label={t('invitation.label', { name })}
      hint={t('invitation.hint')}
      submitLabel={t('invitation.send')}
      onSubmit={sendInvitation}
      write={write}
      onClose={onClose}
    />
  )
}
