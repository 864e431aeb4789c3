import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components'
import type { Hold } from '../../useCheckoutQuery'
import { useCountdown } from './useCountdown'

type Props = { hold: Hold }

export function HoldNotice({ hold }: Props) {
  const { t } = useTranslation('wizard')
  const timeLeft = useCountdown(hold)
  return (
    <Notice
      tone="warning"
      icon="timer-outline"
      message={t('hold.notice', { count: hold.spotCount, timeLeft })}
    />
  )
}
