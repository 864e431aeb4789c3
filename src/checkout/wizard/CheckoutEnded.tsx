import { useTranslation } from 'react-i18next'

import type { RegistrationResponse } from '../../api/generated'
import { EmptyState, Header, Screen } from '../../components'
import { useBrowseAction } from '../../navigation/useBrowseAction'

type Props = { registration: RegistrationResponse }

export function CheckoutEnded({ registration }: Props) {
  const { t } = useTranslation('wizard')
  const { kind, title, branch, isCancelledByBranch, waitlistOutcome } = registration
  const segment = kind === 'event' ? 'events' : 'programs'
  const browseAction = useBrowseAction(t(`ended.${segment}`), segment)

  function getMessage(): string {
    if (waitlistOutcome === 'offer_expired') return t('ended.offerExpired', { title })
    if (isCancelledByBranch) return t('ended.cancelledByBranch', { title, branch: branch.name })
    return t('ended.message', { title })
  }

  return (
    <Screen scrollable header={<Header title={t('title')} leading="close" />}>
      <EmptyState
        icon="calendar-remove-outline"
        title={t('ended.title')}
        message={getMessage()}
        action={browseAction}
      />
    </Screen>
  )
}
