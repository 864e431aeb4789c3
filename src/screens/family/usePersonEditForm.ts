import type { FieldValues } from 'react-hook-form'

import { api, type PersonDetailResponse } from '../../api/generated'
import { useEditForm, type EditFormOptions } from '../../components'

type Options<Stored, Values> = Omit<EditFormOptions<Stored, Values>, 'reloadRecord'> & {
  /** Undefined while the person does not exist yet. */
  personId: string | undefined
  selectRecord: (person: PersonDetailResponse) => Stored | undefined
}

/** `useEditForm` for a person or for one of the records that are loaded with them. */
export function usePersonEditForm<Stored, Values extends FieldValues>(
  options: Options<Stored, Values>,
) {
  const { personId, selectRecord, ...formOptions } = options
  const [fetchPerson] = api.endpoints.getPerson.useLazyQuery()

  async function reloadRecord() {
    return personId ? selectRecord(await fetchPerson({ personId }).unwrap()) : undefined
  }

  return useEditForm({ ...formOptions, reloadRecord })
}
