import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { GroupUnit } from '../../../api/generated'
import { Row, Text, Touchable, getSpotsTag, toggleValue } from '../../../components'
import { joinDetails } from '../../../formatting'
import { formatGroupOption } from '../../../offerings/groupText'
import { convertProgramToOffering } from '../../../offerings/Offering'
import { getAvailabilityTag } from '../../../offerings/offeringTags'
import { MIN_TOUCH_TARGET, spacing } from '../../../theme'
import { GridCell } from './GridCell'
import type { GridRow } from './gridRows'

/** Reason codes that the cell's label already states, so the row shows no message for them. */
const SELF_EXPLANATORY_CODES = ['already_registered', 'already_waitlisted']

type Props = {
  row: GridRow
  unit: GroupUnit
  /** Puts the cells under the title, when they do not fit beside it. */
  isStacked: boolean
  onChange: (personIds: string[]) => void
}

export function ProgramRow({ row, unit, isStacked, onChange }: Props) {
  const { program, cells, selectedIds, isWaitlist } = row
  const { t } = useTranslation(['wizard', 'offerings'])
  const title = formatGroupOption(unit, program, program.branch.timezone)
  const selectableIds = cells
    .filter(({ restriction }) => !restriction)
    .map(({ person }) => person.id)
  const reasons = cells.flatMap(({ person, restriction }) =>
    restriction?.reason && !SELF_EXPLANATORY_CODES.includes(restriction.reasonCode)
      ? `${person.firstName}: ${restriction.reason}`
      : [],
  )

  function describeAvailability(): string {
    const { availability, spotsLeft, waitlistCount } = program
    if (availability === 'registration_not_open')
      return getAvailabilityTag(convertProgramToOffering(program)).label
    const { label, tone } = getSpotsTag(spotsLeft)
    return joinDetails(
      tone !== 'neutral' && label,
      waitlistCount > 0 && t('offerings:tags.waiting', { count: waitlistCount }),
    )
  }

  return (
    <Row style={[styles.row, isStacked ? styles.stackedRow : styles.wrappedRow]}>
      <Touchable
        accessibilityHint={t('grid.rowHint')}
        disabled={selectableIds.length === 0}
        onPress={() => onChange(selectedIds.length < selectableIds.length ? selectableIds : [])}
        style={[styles.title, !isStacked && styles.flexibleTitle]}>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(program.label, describeAvailability())}
        </Text>
      </Touchable>
      <View style={[styles.cells, isStacked && styles.wrappedCells]}>
        {cells.map((cell) => (
          <GridCell
            key={cell.person.id}
            cell={cell}
            rowTitle={title}
            isWaitlist={isWaitlist}
            hasName={isStacked}
            onPress={() => onChange(toggleValue(selectedIds, cell.person.id))}
          />
        ))}
      </View>
      {reasons.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.reasons}>
          {reasons.join('\n')}
        </Text>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.md },
  wrappedRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  reasons: { width: '100%' },
  title: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  flexibleTitle: { flex: 1 },
  cells: { flexDirection: 'row', gap: spacing.sm },
  wrappedCells: { flexWrap: 'wrap' },
})
