import type { TFunction } from 'i18next'
import moment from 'moment'

import type { RegistrationResponse, ScheduleItem } from '../../api/generated'
import { getActivityTitle, listOnePerOrder } from '../../checkout/orderItems'
import { formatList, formatTime, joinDetails } from '../../formatting'
import { i18n } from '../../i18n'
import type { Reminder } from '../../platform/PlatformServices'

const REMINDER_ID_PREFIX = 'reminder:'
const REMINDER_LEAD_MINUTES = 60

export function isReminderId(id: string): boolean {
  return id.startsWith(REMINDER_ID_PREFIX)
}

/** Returns one reminder for each booked session, however many of the household attend it. */
export function buildReminders(
  schedule: ScheduleItem[],
  t: TFunction<'notifications'>,
): Reminder[] {
  const itemsBySessionId = new Map<string, ScheduleItem[]>()
  for (const item of schedule) {
    if (item.status === 'confirmed' || item.status === 'approved') {
      itemsBySessionId.set(item.sessionId, [...(itemsBySessionId.get(item.sessionId) ?? []), item])
    }
  }
  return [...itemsBySessionId.values()].map((items) => buildSessionReminder(items, t))
}

function buildSessionReminder(items: ScheduleItem[], t: TFunction<'notifications'>): Reminder {
  const { branch, registrationId, room, sessionId, startsAt, title } = items[0]
  const names = items.flatMap((item) => item.participants.map((person) => person.firstName))
  return {
    id: REMINDER_ID_PREFIX + sessionId,
    title: t('reminderTitle', { title, time: formatTime(startsAt, branch.timezone) }),
    body: joinDetails(formatList(names), room, branch.name),
    target: `registrations/${registrationId}`,
    triggerAt: moment(startsAt).subtract(REMINDER_LEAD_MINUTES, 'minutes').toDate(),
  }
}

/** Returns a reminder at each plan's opening, because a closed app receives no notification. */
export function buildPlanReminders(registrations: RegistrationResponse[]): Reminder[] {
  const plans = listOnePerOrder(registrations.filter(({ plan }) => plan?.opensAt))
  return plans.flatMap((registration) => {
    const opensAt = registration.plan?.opensAt
    if (!opensAt) return []
    return {
      id: REMINDER_ID_PREFIX + registration.id,
      title: i18n.t('plan.title', { ns: 'home', title: getActivityTitle(registration) }),
      body: i18n.t('plan.message', { ns: 'home' }),
      target: `registrations/${registration.id}/checkout`,
      triggerAt: new Date(opensAt),
    }
  })
}
