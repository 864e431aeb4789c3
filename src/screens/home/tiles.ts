import type { Feature } from '../../api/generated'
import type { IconName } from '../../components'
import type homeText from '../../i18n/en/home.json'

/** A tile shows when GET /me lists its `feature`. `target` is a path from linking.ts. */
export type Tile = {
  feature: Feature & keyof typeof homeText.tiles
  icon: IconName
  target: string
}

export const memberTiles: Tile[] = [
  { feature: 'programs', icon: 'whistle-outline', target: 'book/programs' },
  { feature: 'classes', icon: 'dumbbell', target: 'book/classes' },
  { feature: 'events', icon: 'ticket-outline', target: 'book/events' },
  { feature: 'rentals', icon: 'basketball', target: 'book/rentals' },
]

export const staffTiles: Tile[] = [
  { feature: 'attendance', icon: 'clipboard-check-outline', target: 'attendance' },
  { feature: 'incidents', icon: 'alert-outline', target: 'incidents' },
  { feature: 'tasks', icon: 'format-list-checks', target: 'tasks' },
  { feature: 'ticket_scanning', icon: 'qrcode-scan', target: 'scanner' },
]
