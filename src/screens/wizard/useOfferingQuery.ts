import { useGetEventQuery, useGetProgramQuery, type OfferingKind } from '../../api/generated'
import type { QueryResult } from '../../components'
import {
  convertEventToOffering,
  convertProgramToOffering,
  type Offering,
} from '../../offerings/Offering'

export function useOfferingQuery(kind: OfferingKind, id: string): QueryResult<Offering> {
  const programQuery = useGetProgramQuery({ id }, { skip: kind === 'event' })
  const eventQuery = useGetEventQuery({ id }, { skip: kind !== 'event' })
  const program = programQuery.currentData
  const event = eventQuery.currentData
  return kind === 'event'
    ? { ...eventQuery, currentData: event && convertEventToOffering(event) }
    : { ...programQuery, currentData: program && convertProgramToOffering(program) }
}
