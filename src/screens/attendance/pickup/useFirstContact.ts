import { useMe } from '../../../api/MeContext'
import { selectSafetySheet } from '../../../redux/attendance/selectors'
import { useAppSelector } from '../../../redux/hooks'

/** Returns whom to call about a child: a guardian, else an emergency contact, else the branch. */
export function useFirstContact(
  sessionId: string,
  personId: string,
): { name: string; phone: string } {
  const { homeBranch, staffBranch } = useMe()
  const sheet = useAppSelector((state) => selectSafetySheet(state, sessionId, personId))
  for (const { name, phone } of sheet ? [...sheet.guardians, ...sheet.emergencyContacts] : []) {
    if (phone) return { name, phone }
  }
  const { name, phone } = staffBranch ?? homeBranch
  return { name, phone }
}
