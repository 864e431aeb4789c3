import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { PersonDetailResponse } from '../../api/generated'
import { ListRow } from '../../components'
import { InvitationSheet } from './InvitationSheet'

type Props = { person: PersonDetailResponse }

export function InvitationRow({ person }: Props) {
  const { t } = useTranslation('account')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { firstName: name, loginStatus } = person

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
        <InvitationSheet person={person} title={title} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  )
}
