import { useMe } from '../../api/MeContext'

/** False when the server has no payment gateway; members then pay at the front desk. */
export function useCanPayByCard(): boolean {
  return useMe().features.includes('card_payments')
}
