import type { NotificationResponse } from '../../api/generated'

export function createNotification(
  overrides: Partial<NotificationResponse> = {},
): NotificationResponse {
  return {
    id: 'notification-1',
    userId: 'user-dana',
    type: 'waitlist_promoted',
    title: "You're in: Power Cycle",
    body: 'A spot opened up and is now confirmed for Dana.',
    target: 'registrations/registration-1',
    createdAt: '2027-01-04T15:00:00Z',
    readAt: null,
    ...overrides,
  }
}
