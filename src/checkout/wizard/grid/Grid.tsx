import { useTranslation } from 'react-i18next'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

import type { GroupUnit } from '../../../api/generated'
import { Avatar, Text } from '../../../components'
import { spacing, useHasLargeText } from '../../../theme'
import { CELL_WIDTH } from './GridCell'
import type { GridRow } from './gridRows'
import { ProgramRow } from './ProgramRow'

const MIN_TITLE_WIDTH = 120

type Props = {
  unit: GroupUnit
  rows: GridRow[]
  onChange: (programId: string, personIds: string[]) => void
}

export function Grid({ unit, rows, onChange }: Props) {
  const { t } = useTranslation('wizard')
  const { width } = useWindowDimensions()
  const people = rows[0].cells.map(({ person }) => person)
  const titleWidth = width - 2 * spacing.gutter - people.length * (CELL_WIDTH + spacing.sm)
  const isStacked = useHasLargeText() || titleWidth < MIN_TITLE_WIDTH

  return (
    <>
      <View style={styles.header}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {people.length > 1 && t(`grid.hints.${unit}`)}
        </Text>
        {!isStacked &&
          people.map(({ id, firstName, colorIndex }) => (
            <View key={id} aria-hidden style={styles.person}>
              <Avatar name={firstName} colorIndex={colorIndex} size={24} />
              <Text variant="bodySmallMedium" align="center" style={styles.name}>
                {firstName}
              </Text>
            </View>
          ))}
      </View>
      {rows.map((row) => (
        <ProgramRow
          key={row.program.id}
          row={row}
          unit={unit}
          isStacked={isStacked}
          onChange={(personIds) => onChange(row.program.id, personIds)}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  hint: { flex: 1 },
  person: {
    width: CELL_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  name: { maxWidth: CELL_WIDTH },
})
