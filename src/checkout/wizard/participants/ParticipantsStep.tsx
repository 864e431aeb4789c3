import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isResponseError } from '../../../api/errors'
import {
  useGetOfferingQuoteQuery,
  useListEligibilityQuery,
  type ParticipantsUpdate,
} from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import {
  Button,
  ListSkeleton,
  QueryView,
  ScreenFooter,
  WriteNotice,
  useOfflineReason,
  type WriteStatus,
} from '../../../components'
import { formatAgeRange, formatDate, formatPrice, joinDetails } from '../../../formatting'
import { formatSchedule, getClosedReason } from '../../../offerings/scheduleText'
import { WaitlistWarnings } from '../../../offerings/WaitlistWarnings'
import { ArrearsNotice } from '../../dues/ArrearsNotice'
import { footerNoticeStyle } from '../FooterError'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { Wizard } from '../Wizard'
import { AvailabilityNotice } from './AvailabilityNotice'
import { ParticipantPicker } from './ParticipantPicker'
import { getDefaultQuantities, listParticipants, type Quantities } from './selection'

type Props = {
  wizard: Wizard
  /** The write that `onSave` sends. */
  write: WriteStatus
  onSave: (update: ParticipantsUpdate, subject: string) => void
}

export function ParticipantsStep({ wizard, write, onSave }: Props) {
  const { offering, checkout, hold, steps } = wizard
  const { kind, branch } = offering
  const { t } = useTranslation(['wizard', 'offerings', 'requests', 'common'])
  const { householdMembers } = useMe()
  const offlineReason = useOfflineReason()
  const eligibilityQuery = useListEligibilityQuery({ id: offering.id })
  const [editedQuantities, setEditedQuantities] = useState<Quantities>()

  const people = eligibilityQuery.currentData ?? []
  const quantities = editedQuantities ?? getDefaultQuantities(people, checkout)
  const participants = listParticipants(people, quantities)
  const spotCount = participants.reduce((sum, { quantity }) => sum + quantity, 0)
  const quoteQuery = useGetOfferingQuoteQuery(
    { id: offering.id, spotCount },
    { skip: spotCount === 0 },
  )
  const quote = quoteQuery.currentData
  const offeredSpotCount = checkout?.registration.offeredSpotCount
  const isOffer = checkout?.registration.canAcceptOffer ?? false
  const lacksSpots = spotCount > offering.spotsLeft || offering.availability === 'full'
  const needsWaitlist = !hold && !isOffer && (lacksSpots || isResponseError(write.error, 'full'))

  function changeQuantities(nextQuantities: Quantities) {
    setEditedQuantities(nextQuantities)
    write.clearError()
  }

  function saveParticipants() {
    const subject = t('requests:subjects.registration', { title: offering.title })
    onSave({ participants, joinWaitlist: needsWaitlist }, subject)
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
    if (isOffer) return t('offerings:actions.acceptOffer')
    if (needsWaitlist) return t('offerings:actions.joinWaitlist')
    return steps.length === 1 ? t('participants.confirmRsvp') : t('common:next')
  }

  function getSelectionReason(): string | undefined {
    if (offeredSpotCount && spotCount > offeredSpotCount) {
      return t('waitlist.offerLimit', { count: offeredSpotCount })
    }
    if (spotCount > 0 || people.length === 0) return undefined
    const isAnyoneEligible = people.some(({ isEligible }) => isEligible)
    return isAnyoneEligible ? t(`${kind}.emptySelection`) : t('participants.nobodyEligible')
  }

  const summary = {
    label: t(`${kind}.spotCount`, { count: spotCount }),
    value: quote ? formatPrice(quote.totalCents, branch.currency) : '…',
  }
  const footer = (
    <>
      <WriteNotice write={write} style={footerNoticeStyle} />
      <ScreenFooter summary={spotCount > 0 ? summary : undefined}>
        <Button
          label={getSubmitLabel()}
          loading={write.isLocked}
          disabled={spotCount === 0}
          disabledReason={offlineReason ?? getClosedReason(offering) ?? getSelectionReason()}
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
        <AvailabilityNotice wizard={wizard} needsWaitlist={needsWaitlist} />
      </StepSection>
    </StepLayout>
  )
}
