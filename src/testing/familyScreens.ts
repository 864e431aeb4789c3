import type { PersonDetailResponse } from '../api/generated'
import { createHousehold, createPersonDetail } from './factories/family'
import { mockResponse } from './mockApi'
import { renderApp } from './renderApp'

export function openPerson(overrides: Partial<PersonDetailResponse> = {}) {
  const person = createPersonDetail(overrides)
  mockResponse('GET /household', createHousehold({ persons: [person] }))
  mockResponse('GET /persons/:id', person)
  return renderApp({ target: `family/${person.id}` })
}
