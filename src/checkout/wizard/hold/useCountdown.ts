import { useNow } from '../../../components'
import type { Hold } from '../../useCheckoutQuery'
import { formatCountdown } from '../../../offerings/scheduleText'

/** Returns the time left on `hold`, such as "12:41", and renders again every second. */
export function useCountdown(hold: Hold | null): string {
  const now = useNow(1000)
  return formatCountdown(hold ? hold.expiresAt - now : 0)
}
