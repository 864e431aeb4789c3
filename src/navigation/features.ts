import type { Feature } from '../api/generated'

/** An entry with a `feature` is shown only when GET /me lists that feature. */
export type FeatureGate = { feature?: Feature }

export function filterByFeature<Entry extends FeatureGate>(
  entries: Entry[],
  features: Feature[],
): Entry[] {
  return entries.filter(({ feature }) => !feature || features.includes(feature))
}
