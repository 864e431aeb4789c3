import type { DoseResponse, SafetySheetResponse } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { foldText, formatFullName } from '../../../formatting'
import { useAppSelector } from '../../../redux/hooks'

export type LoggedDose = DoseResponse & { isQueued?: boolean }

/** Returns the sheet's doses with this device's queued entries applied, newest first. */
export function useDoses({ personId, doses }: SafetySheetResponse): LoggedDose[] {
  const me = useMe()
  const queuedDoses = useAppSelector((state) => state.encrypted.doseQueue.doses)
  const dosesById = new Map<string, LoggedDose>(doses.map((dose) => [dose.id, dose]))
  for (const { request } of queuedDoses) {
    if (request.doseInput.personId !== personId) continue
    dosesById.set(request.doseId, {
      retractionReason: null,
      ...request.doseInput,
      id: request.doseId,
      givenByUserId: me.id,
      givenByName: formatFullName(me),
      isQueued: true,
    })
  }
  return [...dosesById.values()].sort(
    (first, second) => Date.parse(second.givenAt) - Date.parse(first.givenAt),
  )
}

export function findLastDose(doses: LoggedDose[], medication: string): LoggedDose | undefined {
  const key = foldText(medication.trim())
  return doses.find((dose) => dose.retractionReason === null && foldText(dose.medication) === key)
}
