import { useMe } from '../api/MeContext'
import { useAppSelector } from './hooks'
import { selectAccountPreferences } from './preferences'

/** Returns what the signed-in user has chosen on this phone. */
export function useAccountPreferences() {
  const { id } = useMe()
  return useAppSelector((state) => selectAccountPreferences(state, id))
}
