import type { Feature, SearchResults } from '../../api/generated'
import { filterByFeature, type FeatureGate } from '../../navigation/features'

export type ResultKind = keyof SearchResults

const RESULT_KINDS: (FeatureGate & { kind: ResultKind })[] = [
  { kind: 'classes', feature: 'classes' },
  { kind: 'programs', feature: 'programs' },
  { kind: 'events', feature: 'events' },
  { kind: 'spaces' },
]

export function listResultKinds(features: Feature[]): ResultKind[] {
  return filterByFeature(RESULT_KINDS, features).map(({ kind }) => kind)
}

export function countResults(results: SearchResults, kinds: ResultKind[]): number {
  return kinds.reduce((sum, kind) => sum + results[kind].totalCount, 0)
}
