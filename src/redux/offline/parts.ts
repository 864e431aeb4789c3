import type { addTagTypes, SyncPart, SyncResponse } from '../../api/generated'

export type CacheTag = (typeof addTagTypes)[number]

export type SyncedParts = { [Name in SyncPart]: NonNullable<SyncResponse[Name]> }

type PartOptions = {
  /** A write or a notification that invalidates one of these reloads the part. */
  tags: CacheTag[]
  /** Stored parts are unencrypted, so none may hold health, billing or card data. */
  isStored: boolean
}

/** The parts of `GET /sync`. */
export const PARTS: Record<SyncPart, PartOptions> = {
  me: { tags: ['me'], isStored: true },
  upcomingRegistrations: { tags: ['registrations'], isStored: true },
  balance: { tags: ['billing'], isStored: false },
  unreadCount: { tags: ['notifications'], isStored: true },
  latestUpdates: { tags: ['updates'], isStored: true },
  urgentUpdates: { tags: ['updates'], isStored: true },
  usualClasses: { tags: ['registrations'], isStored: false },
  closures: { tags: ['updates'], isStored: true },
  openingHours: { tags: ['me', 'updates'], isStored: true },
  safetyAlerts: { tags: ['family', 'registrations', 'notifications'], isStored: false },
  staffCounts: { tags: ['incidents', 'tasks'], isStored: true },
}

export const PART_NAMES = Object.keys(PARTS) as SyncPart[]
