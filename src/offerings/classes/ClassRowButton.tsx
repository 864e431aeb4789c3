import moment from 'moment'
import { useTranslation } from 'react-i18next'

import type { ClassSession } from '../../api/generated'
import { Button } from '../../components'
import { formatDate, formatTime, joinDetails } from '../../formatting'
import { useIsOnline } from '../../redux/connectivity'
import type { ClassAction } from './ClassActionSheet'

type Props = { classSession: ClassSession; onAction: (action: ClassAction) => void }

type ButtonState = {
  action: ClassAction
  label: string
  variant: 'primary' | 'outline'
  caption?: string
  disabledReason?: string
}

export function ClassRowButton({ classSession, onAction }: Props) {
  const { t } = useTranslation(['classes', 'common'])
  const isOnline = useIsOnline()
  const { availability, bookings, branch, startsAt, title, waitlistCount } = classSession

  function getCancelDisabledReason(): string | undefined {
    if (bookings.some((booking) => booking.canCancel)) return undefined
    if (availability === 'already_started') return t('status.started')
    return t('row.startsSoon', {
      hours: moment(startsAt).diff(classSession.cancelDeadline, 'hours'),
    })
  }

  function getButtonState(): ButtonState | null {
    if (bookings.length > 0) {
      return {
        action: 'cancel',
        label: t('common:cancel'),
        variant: 'outline',
        disabledReason: getCancelDisabledReason(),
      }
    }
    if (availability === 'open') {
      return { action: 'book', label: t('book'), variant: 'primary' }
    }
    if (availability === 'full') {
      const caption = joinDetails(
        t('row.full'),
        waitlistCount > 0 && t('waiting', { count: waitlistCount }),
      )
      return { action: 'book', label: t('joinWaitlist'), variant: 'outline', caption }
    }
    if (availability === 'registration_not_open' && classSession.registrationOpensAt) {
      const disabledReason = t('row.opens', {
        date: formatDate(classSession.registrationOpensAt, branch.timezone),
        time: formatTime(classSession.registrationOpensAt, branch.timezone),
      })
      return { action: 'book', label: t('book'), variant: 'primary', disabledReason }
    }
    return null
  }

  const state = getButtonState()
  if (state === null) return null
  return (
    <Button
      small
      label={state.label}
      aria-label={`${state.label}: ${title}, ${formatTime(startsAt, branch.timezone)}`}
      variant={state.variant}
      caption={state.caption}
      disabledReason={state.disabledReason ?? (isOnline ? undefined : t('common:offline.title'))}
      onPress={() => onAction(state.action)}
    />
  )
}
