import type navigationText from '../i18n/en/navigation.json'
import type { FeatureGate } from './features'

/** `target` is a path from linking.ts. */
export type MenuEntry = FeatureGate & { key: keyof typeof navigationText.menu; target: string }

export const memberEntries: MenuEntry[] = [
  { key: 'registrations', target: 'schedule/registrations' },
  { key: 'weeklyBookings', feature: 'classes', target: 'weekly-bookings' },
  { key: 'membership', target: 'membership' },
  { key: 'memberCards', target: 'member-cards' },
  { key: 'notifications', target: 'notifications' },
  { key: 'branch', target: 'branches' },
  { key: 'updates', target: 'updates' },
]

export const staffEntries: MenuEntry[] = [
  { key: 'attendance', feature: 'attendance', target: 'attendance' },
  { key: 'incidents', feature: 'incidents', target: 'incidents' },
  { key: 'tasks', feature: 'tasks', target: 'tasks' },
  { key: 'scanner', feature: 'ticket_scanning', target: 'scanner' },
]

export const footerEntries: MenuEntry[] = [
  { key: 'settings', target: 'settings' },
  { key: 'contact', target: 'contact' },
]
