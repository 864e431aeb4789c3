import type { Category, Motif } from '../../api/generated'
import { activityMotifs } from './activityMotifs'
import { categoryMotifs } from './categoryMotifs'
import type { Drawing } from './drawing'

export const motifs: Record<Motif, Drawing> = { ...categoryMotifs, ...activityMotifs }

/** Falls back to `community`, because a newer server may send a category that is not listed here. */
export function resolveCategory(category: string): Category {
  return category in categoryMotifs ? (category as Category) : 'community'
}

/** Falls back to the category's drawing when `motif` is absent or unknown. */
export function getDrawing(category: string, motif?: string): Drawing {
  return motifs[motif && motif in motifs ? (motif as Motif) : resolveCategory(category)]
}
