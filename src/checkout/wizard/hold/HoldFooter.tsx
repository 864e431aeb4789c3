import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenFooter } from '../../../components'
import type { Hold } from '../../useCheckoutQuery'
import { useCountdown } from './useCountdown'

type Props = { hold: Hold | null; children: ReactNode }

/** Keeps the countdown in view on a step whose content scrolls. */
export function HoldFooter({ hold, children }: Props) {
  const { t } = useTranslation('wizard')
  const countdown = useCountdown(hold)
  const summary = hold
    ? { label: t('hold.summary', { count: hold.spotCount }), value: countdown }
    : undefined
  return <ScreenFooter summary={summary}>{children}</ScreenFooter>
}
