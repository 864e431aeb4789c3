import type { AutopayPlan, AutopayResponse } from '../../api/generated'

export function listAutopayPlans(autopay: AutopayResponse | undefined): AutopayPlan[] {
  if (!autopay) return []
  return autopay.dues ? [autopay.dues, ...autopay.purchases] : autopay.purchases
}
