import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isResponseError } from '../../../api/errors'
import { useListEligibilityQuery } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import {
  Button,
  ListSkeleton,
  QueryView,
  ScreenFooter,
  WriteNotice,
  useOfflineReason,
} from '../../../components'
import { formatAgeRange, formatDate, formatPrice, joinDetails } from '../../../formatting'
import { canPlan, type Offering } from '../../../offerings/Offering'
import { formatSchedule, getClosedReason } from '../../../offerings/scheduleText'
import { WaitlistWarnings } from '../../../offerings/WaitlistWarnings'
import { ArrearsNotice } from '../../dues/ArrearsNotice'
import { listRequestItems, listUnfinishedRegistrations } from '../../orderItems'
import { footerNoticeStyle } from '../footerNoticeStyle'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { Wizard } from '../Wizard'
import { AvailabilityNotice } from './AvailabilityNotice'
import { ParticipantPicker } from './ParticipantPicker'
import {
  calculateTotalCents,
  diffQuantities,
  getDefaultQuantities,
  listParticipants,
  type Quantities,
} from './selection'

type Props = { wizard: Wizard; offering: Offering }

export function ParticipantsStep({ wizard, offering }: Props) {
  const { checkout, steps, itemsWrite: write } = wizard
  const { kind, branch } = offering
  const { t } = useTranslation(['wizard', 'offerings', 'common'])
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const saved = listUnfinishedRegistrations(checkout).find(({ refId }) => refId === offering.id)
  const otherItems = (checkout ? listRequestItems(checkout) : []).filter(
    ({ refId }) => refId !== offering.id,
  )
  const hasTickets =
    kind === 'event' && offering.registrations.some(({ status }) => status === 'confirmed')
  const isAdditional = checkout?.items[0].isAdditional ?? hasTickets
  const eligibilityQuery = useListEligibilityQuery({ id: offering.id, isAdditional })
  // Holds only the edited quantities, so that a refetch updates the unedited ones.
  const [editedQuantities, setEditedQuantities] = useState<Quantities>({})

  const people = eligibilityQuery.currentData ?? []
  const quantities = { ...getDefaultQuantities(people, saved), ...editedQuantities }
  const participants = listParticipants(people, quantities)
  const spotCount = participants.reduce((sum, { quantity }) => sum + quantity, 0)
  const offeredSpotCount = saved?.offeredSpotCount
  const isOffer = saved?.canAcceptOffer ?? false
  const exceedsCapacity = spotCount > offering.spotsLeft || offering.availability === 'full'
  const needsWaitlist =
    saved?.status !== 'pending_payment' &&
    !isOffer &&
    (exceedsCapacity || isResponseError(write.error, 'full'))
  const isRemoval =
    saved !== undefined && people.length > 0 && spotCount === 0 && otherItems.length > 0
  const closedReason = canPlan(offering) ? undefined : getClosedReason(offering)

  function changeQuantities(nextQuantities: Quantities) {
    setEditedQuantities({ ...editedQuantities, ...diffQuantities(quantities, nextQuantities) })
    write.clearError()
  }

  function saveParticipants() {
    const item = { refId: offering.id, participants, joinWaitlist: needsWaitlist, isAdditional }
    write.saveItems(isRemoval ? otherItems : [...otherItems, item], offering.title)
  }

  function getSubtitle(): string {
    if (kind === 'event') return joinDetails(offering.title, formatSchedule(offering))
    return joinDetails(
      offering.title,
      formatAgeRange(offering),
      t('participants.starts', { date: formatDate(offering.startsAt, branch.timezone) }),
    )
  }

  function getSubmitLabel(): string {
    if (isRemoval) return t('participants.remove')
    if (canPlan(offering)) return t('plan.save')
    if (isOffer) return t('offerings:actions.acceptOffer')
    if (needsWaitlist) return t('offerings:actions.joinWaitlist')
    return steps.length === 1 ? t('participants.confirmRsvp') : t('common:next')
  }

  function getSelectionReason(): string | undefined {
    if (offeredSpotCount && spotCount > offeredSpotCount) {
      return t('waitlist.offerLimit', { count: offeredSpotCount })
    }
    if (spotCount > 0 || isRemoval || people.length === 0) return undefined
    const isAnyoneEligible = people.some(({ isEligible }) => isEligible)
    return isAnyoneEligible ? t(`${kind}.emptySelection`) : t('participants.nobodyEligible')
  }

  const summary = {
    label: t(`${kind}.spotCount`, { count: spotCount }),
    value: formatPrice(calculateTotalCents(people, quantities), branch.currency),
  }
  const footer = (
    <>
      <WriteNotice write={write} style={footerNoticeStyle} />
      <ScreenFooter summary={spotCount > 0 ? summary : undefined}>
        <Button
          label={getSubmitLabel()}
          loading={write.isLocked}
          disabled={spotCount === 0 && !isRemoval}
          disabledReason={offlineReason ?? closedReason ?? getSelectionReason()}
          onPress={saveParticipants}
        />
      </ScreenFooter>
    </>
  )

  return (
    <StepLayout
      wizard={wizard}
      title={t(`${kind}.participantsTitle`)}
      subtitle={getSubtitle()}
      isLocked={write.isLocked}
      footer={footer}>
      <ArrearsNotice reasons={people} />
      <QueryView
        query={eligibilityQuery}
        skeleton={<ListSkeleton leading="avatar" rowCount={householdMembers.length} />}>
        {() => (
          <ParticipantPicker
            offering={offering}
            people={people}
            quantities={quantities}
            onChange={changeQuantities}
          />
        )}
      </QueryView>
      <WaitlistWarnings items={people.filter(({ id }) => quantities[id])} />
      <StepSection>
        <AvailabilityNotice
          wizard={wizard}
          offering={offering}
          saved={saved}
          needsWaitlist={needsWaitlist}
        />
      </StepSection>
    </StepLayout>
  )
}
