import type { OrderResult, RegistrationCreate } from '../../api/generated'
import type { RefusedItem } from '../../navigation/params'

export function listRefusedItems(
  { unavailable }: OrderResult,
  sentItems: RegistrationCreate[],
): RefusedItem[] {
  return unavailable.map((item) => {
    const sentItem = sentItems.find(({ refId }) => refId === item.refId)
    const hasWaitlist = sentItem && item.code === 'full'
    return { ...item, waitlistItem: hasWaitlist ? { ...sentItem, joinWaitlist: true } : undefined }
  })
}
