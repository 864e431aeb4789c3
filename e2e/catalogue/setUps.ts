import type { PersonRecord } from '../support/generated'
import type { SampleAccount, TestData } from '../support/TestData'
import type { Scenario } from './Scenario'

const CHILD_NAMES = [
  'Maximiliano',
  'Anastasia-Rose',
  'Bartholomew',
  'Guadalupe',
  'Wilhelmina',
  'Jo',
]

/** For a scenario that changes no data. */
export function signInAsSample(account: SampleAccount, target: string): Scenario['setUp'] {
  return async (data) => ({ user: await data.getSampleUser(account), target })
}

/** For a scenario that books from the sample catalog without changing a sample household. */
export function signInAsNewFamily(target: string): Scenario['setUp'] {
  return async (data) => {
    const { homeBranchId } = await data.getSampleUser('householdHead')
    const { head } = await data.createFamily({ branchId: homeBranchId })
    await data.createCard({ user: head })
    return { user: head, target }
  }
}

/** A member who lives alone and works at a new branch, so that every list is empty. */
export function signInWithoutData(target: string): Scenario['setUp'] {
  return async (data) => {
    const branch = await data.createBranch({})
    return { user: await data.createStaffUser({ branch }), target }
  }
}

/** Creates a household of eight with long names, in a new branch. */
export async function createLargeHousehold(data: TestData) {
  const branch = await data.createBranch({})
  const name = 'Montgomery-Fitzgerald de la Cruz'
  const household = await data.createHousehold({ branch, name })
  const persons: PersonRecord[] = []
  for (const firstName of ['María de los Ángeles', 'Christopher']) {
    persons.push(await data.createPerson({ household, firstName }))
  }
  for (const firstName of CHILD_NAMES) {
    persons.push(await data.createChild({ household, firstName }))
  }
  const user = await data.createUser({ person: persons[0] })
  return { branch, persons, user }
}
