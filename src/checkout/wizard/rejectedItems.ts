import type { OrderResult, RegistrationCreate } from '../../api/generated'
import type { RejectedItem } from '../../navigation/params'

export function listRejectedItems(
  { unavailable }: OrderResult,
  sentItems: RegistrationCreate[],
): RejectedItem[] {
  return unavailable.map((item) => {
    const sentItem = sentItems.find(({ refId }) => refId === item.refId)
    const hasWaitlist = sentItem && item.code === 'full'
    return { ...item, waitlistItem: hasWaitlist ? { ...sentItem, joinWaitlist: true } : undefined }
  })
}
