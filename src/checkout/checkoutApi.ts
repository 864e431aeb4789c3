import { api, type SignFormsApiArg } from '../api/generated'

/** The header with which signing and the health step return the wizard's state. */
export const RETURN_STATE = { prefer: 'return=representation' } satisfies Partial<SignFormsApiArg>

/** Long enough for the next screen to use a write's result. An older one would be outdated. */
export const CHECKOUT_CACHE_SECONDS = 5

/** A successful write returns the state. An error can mean that the cached one is outdated. */
function listErrorTags(_result: unknown, error: unknown, { id }: { id: string }) {
  return error ? [{ type: 'checkout' as const, id }] : []
}

/** Availability can have changed as well. */
function listAllocationTags(result: unknown, error: unknown, args: { id: string }) {
  return error ? [...listErrorTags(result, error, args), 'catalog' as const] : []
}

export const checkoutApi = api.enhanceEndpoints({
  addTagTypes: ['checkout'],
  endpoints: {
    getCheckout: {
      keepUnusedDataFor: CHECKOUT_CACHE_SECONDS,
      providesTags: (checkout, _error, { id }) => [
        'family',
        'registrations',
        { type: 'checkout', id },
        { type: 'checkout', id: checkout?.orderId ?? id },
        { type: 'checkout', id: checkout?.registration.id ?? id },
      ],
    },
    createOrder: { invalidatesTags: (_result, error) => (error ? ['catalog'] : []) },
    updateOrder: { invalidatesTags: listAllocationTags },
    updateParticipants: { invalidatesTags: listAllocationTags },
    updateExtras: { invalidatesTags: listErrorTags },
    updatePromoCode: { invalidatesTags: listErrorTags },
    signForms: { invalidatesTags: listErrorTags },
    confirmHealth: {
      invalidatesTags: (result, error, args) =>
        args.healthConfirmationInput.participants.some(({ allergies }) => allergies)
          ? ['family']
          : listErrorTags(result, error, args),
    },
    completeCheckout: { invalidatesTags: listErrorTags },
  },
})
