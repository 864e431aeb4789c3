import { skipToken } from '@reduxjs/toolkit/query'

import { useGetProgramGroupQuery } from '../../api/generated'
import { useRefetchAtDeadlines } from '../../offerings/useRefetchAtDeadlines'
import type { Activity } from '../orderItems'
import { GridStep } from './grid/GridStep'
import { ParticipantsStep } from './participants/ParticipantsStep'
import { listExpectedSteps } from './steps'
import { useOfferingQuery } from './useOfferingQuery'
import type { Wizard } from './Wizard'
import { WizardFallback } from './WizardFallback'

/** A new order reuses what its detail screen loaded within this time. */
const DETAIL_REUSE_SECONDS = 30

type Props = { wizard: Wizard; activity: Activity }

/** Loads `activity`, and shows a group's grid or the people for one program or event. */
export function FirstStep({ wizard, activity }: Props) {
  const { groupId } = activity
  const options = { refetchOnMountOrArgChange: wizard.checkout ? true : DETAIL_REUSE_SECONDS }
  const groupQuery = useGetProgramGroupQuery(groupId ? { id: groupId } : skipToken, options)
  const offeringQuery = useOfferingQuery(groupId ? undefined : activity, options)
  const query = groupId ? groupQuery : offeringQuery
  const group = groupQuery.currentData
  const offering = offeringQuery.currentData
  const offerings = group?.programs ?? (offering ? [offering] : [])
  const steps = wizard.checkout?.steps ?? listExpectedSteps(offerings)
  useRefetchAtDeadlines(offerings, query.refetch)

  if (group) return <GridStep wizard={{ ...wizard, steps }} group={group} />
  if (offering) return <ParticipantsStep wizard={{ ...wizard, steps }} offering={offering} />
  return <WizardFallback query={query} />
}
