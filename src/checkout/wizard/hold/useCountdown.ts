import { useTranslation } from 'react-i18next'

import { useNow } from '../../../components'
import type { Hold } from '../../useCheckoutQuery'

/** Returns "12 min left", rounded down, or the seconds in the last minute. Renders every second. */
export function useCountdown(hold: Hold | null): string {
  const { t } = useTranslation('wizard')
  const now = useNow(1000)
  const seconds = hold ? Math.max(0, Math.floor((hold.expiresAt - now) / 1000)) : 0
  return seconds < 60
    ? t('hold.secondsLeft', { seconds })
    : t('hold.minutesLeft', { minutes: Math.floor(seconds / 60) })
}
