import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ProgramGroupDetail } from '../../../api/generated'
import { useMe } from '../../../api/MeContext'
import { Button, Notice, ScreenFooter, WriteNotice, useOfflineReason } from '../../../components'
import { MemberRow } from '../../../components/selection/MemberRow'
import { formatCurrency, formatList } from '../../../formatting'
import { createMemberOption } from '../../../offerings/memberOptions'
import { ArrearsNotice } from '../../dues/ArrearsNotice'
import { listRequestItems } from '../../orderItems'
import { footerNoticeStyle } from '../footerNoticeStyle'
import { HoldNotice } from '../hold/HoldNotice'
import { StepLayout } from '../StepLayout'
import { StepSection } from '../StepSection'
import type { Wizard } from '../Wizard'
import { Grid } from './Grid'
import {
  buildGridRows,
  countSpots,
  getSavedSelection,
  listGridItems,
  type GridSelection,
} from './gridRows'

type Props = { wizard: Wizard; group: ProgramGroupDetail }

/** The first step for a program group: its weeks or times against the household's people. */
export function GridStep({ wizard, group }: Props) {
  const { checkout, hold, itemsWrite } = wizard
  const { t } = useTranslation(['wizard', 'offerings', 'common'])
  const me = useMe()
  const offlineReason = useOfflineReason()
  // Holds only the edited programs, so that a refetch updates the unedited ones.
  const [editedSelection, setEditedSelection] = useState<GridSelection>({})

  const selection = { ...getSavedSelection(checkout), ...editedSelection }
  const rows = buildGridRows(group, selection, checkout)
  const chosenRows = rows.filter(({ selectedIds }) => selectedIds.length > 0)
  const spotRows = chosenRows.filter(({ isWaitlist }) => !isWaitlist)
  const waitingCount = countSpots(chosenRows) - countSpots(spotRows)
  const subtotalCents = spotRows.reduce(
    (sum, row) => sum + row.program.spotPriceCents * row.selectedIds.length,
    0,
  )
  const otherItems = (checkout ? listRequestItems(checkout) : []).filter(
    ({ refId }) => !group.programs.some(({ id }) => id === refId),
  )
  const items = [...otherItems, ...listGridItems(rows)]
  const ineligiblePeople = group.people.filter(({ isEligible }) => !isEligible)
  const isAnyoneEligible = ineligiblePeople.length < group.people.length

  function changeSelection(programId: string, personIds: string[]) {
    setEditedSelection({ ...editedSelection, [programId]: personIds })
    itemsWrite.clearError()
  }

  function getSubmitLabel(): string {
    if (hold) return t('common:next')
    const targetRows = chosenRows.length > 0 ? chosenRows : rows
    if (targetRows.every(({ program }) => program.availability === 'registration_not_open'))
      return t('plan.save')
    return targetRows.every(({ isWaitlist }) => isWaitlist)
      ? t('offerings:actions.joinWaitlist')
      : t('grid.hold')
  }

  const emptyReason = isAnyoneEligible
    ? t(`grid.empty.${group.unit}`)
    : t('participants.nobodyEligible')
  const summary = {
    label: formatList([
      ...(spotRows.length > 0 ? [t('grid.spotCount', { count: countSpots(spotRows) })] : []),
      ...(waitingCount > 0 ? [t('grid.waitingCount', { count: waitingCount })] : []),
    ]),
    value: formatCurrency(subtotalCents, group.programs[0].branch.currency),
  }
  const footer = (
    <>
      <WriteNotice write={itemsWrite} style={footerNoticeStyle} />
      <ScreenFooter summary={chosenRows.length > 0 ? summary : undefined}>
        <Button
          label={getSubmitLabel()}
          loading={itemsWrite.isLocked}
          disabledReason={offlineReason ?? (items.length === 0 ? emptyReason : undefined)}
          onPress={() => itemsWrite.saveItems(items, group.title)}
        />
      </ScreenFooter>
    </>
  )

  return (
    <StepLayout
      wizard={wizard}
      title={t('grid.title')}
      subtitle={group.title}
      isLocked={itemsWrite.isLocked}
      footer={footer}>
      <ArrearsNotice reasons={group.people} />
      {isAnyoneEligible && <Grid unit={group.unit} rows={rows} onChange={changeSelection} />}
      {hold && (
        <StepSection>
          <HoldNotice hold={hold} />
        </StepSection>
      )}
      {group.availability === 'registration_not_open' && (
        <StepSection>
          <Notice icon="clock-outline" message={t('plan.explanation')} />
        </StepSection>
      )}
      {ineligiblePeople.map((person) => (
        <MemberRow key={person.id} member={createMemberOption(person, me.personId)} />
      ))}
    </StepLayout>
  )
}
