import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  useInviteAdultMutation,
  type EmailInput,
  type PersonDetailResponse,
} from '../../api/generated'
import { EmailSheet, ListRow, useSnackbar } from '../../components'

type Props = { person: PersonDetailResponse }

export function InvitationRow({ person }: Props) {
  const { t } = useTranslation('account')
  const showSnackbar = useSnackbar()
  const [inviteAdult] = useInviteAdultMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { firstName: name, loginStatus } = person

  async function sendInvitation(emailInput: EmailInput) {
    await inviteAdult({ personId: person.id, emailInput }).unwrap()
    setIsSheetOpen(false)
    showSnackbar(t('invitation.sent', { email: emailInput.email }))
  }

  if (loginStatus === null || loginStatus === 'active') return null
  const canInvite = loginStatus !== 'desk_only'
  const title = t(loginStatus === 'invited' ? 'invitation.resend' : 'invitation.title', { name })
  return (
    <>
      <ListRow
        chevron={canInvite}
        icon="account-plus-outline"
        title={title}
        subtitle={t(`invitation.statuses.${loginStatus}`)}
        onPress={canInvite ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <EmailSheet
          title={title}
          label={t('invitation.label', { name })}
          hint={t('invitation.hint')}
          submitLabel={t('invitation.send')}
          onSubmit={sendInvitation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
