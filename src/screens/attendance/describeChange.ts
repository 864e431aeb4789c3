import type { MarkInput } from '../../api/generated'
import { i18n } from '../../i18n'

type Change = Pick<MarkInput, 'mark' | 'pickupAdultName' | 'undoReason'>

export function describeChange({ mark, pickupAdultName, undoReason }: Change): string {
  const ns = 'attendance'
  if (undoReason) return i18n.t('history.undone', { ns, reason: undoReason })
  if (pickupAdultName) return i18n.t('pickup.pickedUpBy', { ns, name: pickupAdultName })
  return i18n.t(mark ? `marks.${mark}` : 'history.cleared', { ns })
}
