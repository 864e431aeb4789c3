import { sha256 } from '@noble/hashes/sha2'
import { bytesToHex } from '@noble/hashes/utils'

import type { SyncPart } from '../api/generated'
import type { RecordedRequest } from './mockApi'

/** The route whose mock supplies each part, and the field of its body if not all of it. */
const SOURCES: Record<SyncPart, { path: string; field?: string }> = {
  me: { path: '/me' },
  upcomingRegistrations: { path: '/registrations?period=upcoming', field: 'items' },
  balance: { path: '/balance' },
  unreadCount: { path: '/notifications/unread-count', field: 'unreadCount' },
  latestUpdates: { path: '/updates?limit=3', field: 'items' },
  // These two have no route of their own, so their paths exist only as mocks.
  urgentUpdates: { path: '/sync/urgentUpdates' },
  usualClasses: { path: '/sync/usualClasses' },
  closures: { path: '/closures' },
  openingHours: { path: '/branches/branch-riverside/hours' },
  safetyAlerts: { path: '/household/safety-alerts' },
  staffCounts: { path: '/staff-counts' },
}

/** Composes the response as the server does. A part's error or delay is that of the whole. */
export async function respondToSync({ url, headers }: RecordedRequest): Promise<Response> {
  const names = url.searchParams.getAll('part') as SyncPart[]
  const responses = await Promise.all(
    names.map((name) => fetch(url.origin + SOURCES[name].path, { headers }).catch(Response.error)),
  )
  const failure = responses.find((response) => !response.ok)
  if (failure) return failure

  const values: Record<string, unknown> = {}
  const digests: Record<string, string> = {}
  for (const [index, name] of names.entries()) {
    const body = await responses[index].json()
    const { field } = SOURCES[name]
    const value = field ? body[field] : body
    const digest = bytesToHex(sha256(JSON.stringify([name, value])))
    const isChanged = !url.searchParams.getAll('digest').includes(digest)
    values[name] = isChanged ? value : null
    if (isChanged) digests[name] = digest
  }
  return Response.json({ ...values, digests })
}
