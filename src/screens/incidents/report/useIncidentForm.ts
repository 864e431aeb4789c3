import { useEffect } from 'react'
import { useForm } from 'react-hook-form'

import { getClockTime, getToday } from '../../../formatting'
import { usePlatformServices } from '../../../platform/PlatformServicesContext'
import { useAppDispatch, useAppSelector } from '../../../redux/hooks'
import { incidentDraftChanged, type IncidentFormValues } from '../../../redux/incidentDraft'

/** Returns a form that starts from the stored draft and stores every edit. */
export function useIncidentForm(timeZone: string) {
  const dispatch = useAppDispatch()
  const { draftFiles } = usePlatformServices()
  const draft = useAppSelector((state) => state.encrypted.incidentDraft)
  const form = useForm<IncidentFormValues>({
    defaultValues: draft
      ? { ...draft.values, photos: draft.values.photos.map(draftFiles.getCopy) }
      : createEmptyValues(timeZone),
  })
  const { getValues, watch } = form

  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      if (name) dispatch(incidentDraftChanged({ ...getValues() }))
    })
    return subscription.unsubscribe
  }, [dispatch, getValues, watch])

  return { form, hasDraft: draft !== null }
}

function createEmptyValues(timeZone: string): IncidentFormValues {
  return {
    type: null,
    sessionId: null,
    occurredOn: getToday(timeZone),
    occurredAt: getClockTime(Date.now(), timeZone),
    location: '',
    personIds: [],
    peopleInvolved: '',
    description: '',
    photos: [],
  }
}
