import { createContext, useContext } from 'react'

import type { GetMeApiResponse } from './generated'

export const MeContext = createContext<GetMeApiResponse | null>(null)

/** Returns the signed-in user's profile, which is loaded before any of their screens renders. */
export function useMe(): GetMeApiResponse {
  const me = useContext(MeContext)
  if (me === null) throw new Error('useMe requires a MeContext provider')
  return me
}
