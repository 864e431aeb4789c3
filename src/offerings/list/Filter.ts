import type { ReactNode } from 'react'

/** One chip above a list, with the controls of its sheet and its share of the query parameters. */
export type Filter<Params = object> = {
  title: string
  /** Replaces `title` on the chip. Undefined while the filter matches everything. */
  valueLabel: string | undefined
  isDefault: boolean
  params: Params
  controls: ReactNode
  resetValue: () => void
}
