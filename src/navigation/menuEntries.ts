import type navigationText from '../i18n/en/navigation.json'
import type { FeatureGate } from './features'

/** `target` is a path from linking.ts. */
export type MenuEntry = FeatureGate & { key: keyof typeof navigationText.menu; target: string }

export const memberEntries: MenuEntry[] = [
  { key: 'registrations', target: 'schedule/registrations' },
  { key: 'memberCards', target: 'member-cards' },
]

export const staffEntries: MenuEntry[] = []

export const footerEntries: MenuEntry[] = []
