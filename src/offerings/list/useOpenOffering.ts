import { useNavigation } from '@react-navigation/native'

import type { Offering } from '../Offering'

/** Returns a function that opens the screen of a listed program, group or event. */
export function useOpenOffering(): (offering: Offering) => void {
  const navigation = useNavigation()
  return ({ kind, id, groupId }) => {
    if (kind === 'event') navigation.navigate('EventDetail', { eventId: id })
    else if (groupId) navigation.navigate('ProgramGroup', { groupId })
    else navigation.navigate('ProgramDetail', { programId: id })
  }
}
