import { skipToken } from '@reduxjs/toolkit/query'

import {
  useGetEventQuery,
  useGetProgramQuery,
  type RegistrationResponse,
} from '../../api/generated'
import type { QueryResult } from '../../components'
import {
  convertEventToOffering,
  convertProgramToOffering,
  type Offering,
} from '../../offerings/Offering'

type OfferingReference = Pick<RegistrationResponse, 'kind' | 'refId'>

/** Sends no request while `reference` is undefined. */
export function useOfferingQuery(
  reference: OfferingReference | undefined,
  options: { refetchOnMountOrArgChange?: boolean | number } = {},
): QueryResult<Offering> {
  const args = reference ? { id: reference.refId } : skipToken
  const isEvent = reference?.kind === 'event'
  const programQuery = useGetProgramQuery(args, { ...options, skip: isEvent })
  const eventQuery = useGetEventQuery(args, { ...options, skip: !isEvent })
  const program = programQuery.currentData
  const event = eventQuery.currentData
  return isEvent
    ? { ...eventQuery, currentData: event && convertEventToOffering(event) }
    : { ...programQuery, currentData: program && convertProgramToOffering(program) }
}
