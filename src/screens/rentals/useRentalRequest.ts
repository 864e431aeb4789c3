import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { applyFieldErrors } from '../../api/errors'
import {
  useGetRentalQuoteQuery,
  type PaymentOption,
  type RegistrationResponse,
  type SpaceDetail,
} from '../../api/generated'
import { useCanPayByCard, usePaymentMethod } from '../../checkout/payments'
import { combineWrites } from '../../writes/combineWrites'
import { useIdempotentWrite } from '../../writes/useIdempotentWrite'
import type { RentalTime } from './rentalTime'

export type RentalFormValues = {
  purpose: string
  headcount: string
  extraIds: string[]
  paymentOption: PaymentOption
}

export type RentalRequestOptions = {
  space: SpaceDetail
  initialTime: RentalTime
  onSuccess: (registration: RegistrationResponse) => void
}

/** The state behind RentalForm: its values, their quote, the card and the submission. */
export function useRentalRequest({ space, initialTime, onSuccess }: RentalRequestOptions) {
  const { t } = useTranslation('requests')
  const canPayByCard = useCanPayByCard()
  const paymentMethod = usePaymentMethod({ mustSaveCard: true })
  const [time, setTime] = useState(initialTime)
  const [cardError, setCardError] = useState<unknown>()
  const form = useForm<RentalFormValues>({
    defaultValues: { purpose: '', headcount: '', extraIds: [], paymentOption: 'deposit' },
  })
  const write = useIdempotentWrite('createRental', {
    scope: space.id,
    onSuccess,
    onError: (error) => applyFieldErrors(error, form),
  })
  const writeStatus = combineWrites(paymentMethod.cardForm.saveWrite, write)
  const [checkedExtraIds, paymentOption] = useWatch({
    control: form.control,
    name: ['extraIds', 'paymentOption'],
  })

  // The branch can remove an extra while the form is open.
  const extraIds = space.extras.map(({ id }) => id).filter((id) => checkedExtraIds.includes(id))
  const quoteQuery = useGetRentalQuoteQuery({ id: space.id, ...time, extraIds })
  // The previous quote stays visible while the next one loads, but only a current one is sent.
  const { data: visibleQuote, currentData: currentQuote } = quoteQuery
  const dueOnApprovalCents = visibleQuote?.dueOnApprovalCents[paymentOption]
  const requiresCard = canPayByCard && Boolean(dueOnApprovalCents)

  function clearError() {
    setCardError(undefined)
    write.clearError()
  }

  function changeTime(nextTime: RentalTime) {
    setTime(nextTime)
    clearError()
  }

  async function sendRequest(values: RentalFormValues) {
    if (!currentQuote) return
    clearError()
    try {
      const cardId = requiresCard ? await paymentMethod.resolveCardId() : null
      if (requiresCard && cardId === null) return
      const rentalCreate = {
        ...values,
        ...time,
        spaceId: space.id,
        headcount: Number(values.headcount),
        extraIds,
        expectedTotalCents: currentQuote.totalCents,
        expectedDueOnApprovalCents: currentQuote.dueOnApprovalCents[values.paymentOption],
        cardId,
      }
      await write.send({ rentalCreate }, t('subjects.rental', { space: space.name }))
    } catch (error) {
      setCardError(error)
    }
  }

  return {
    control: form.control,
    time,
    changeTime,
    quoteQuery: { ...quoteQuery, currentData: visibleQuote },
    dueOnApprovalCents,
    paymentMethod: requiresCard ? paymentMethod : null,
    hasChanges: form.formState.isDirty || paymentMethod.hasUnsavedInput,
    canSubmit: currentQuote !== undefined && (!requiresCard || paymentMethod.isReady),
    /** Covers saving a new card as well as the request. */
    write: {
      ...writeStatus,
      isLocked: form.formState.isSubmitting || writeStatus.isLocked,
      error: cardError ?? write.error,
    },
    submitRequest: form.handleSubmit(sendRequest),
  }
}
