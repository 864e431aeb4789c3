import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable } from '../../../components'
import { joinDetails } from '../../../formatting'
import {
  MIN_TOUCH_TARGET,
  getPersonColor,
  radii,
  spacing,
  useStyles,
  type ColorName,
  type Theme,
} from '../../../theme'
import type { Cell } from './gridRows'

export const CELL_WIDTH = 66

const RESTRICTION_KEYS: Partial<Record<string, 'busy' | 'registered' | 'waiting' | 'age'>> = {
  age_ineligible: 'age',
  already_registered: 'registered',
  already_waitlisted: 'waiting',
  schedule_conflict: 'busy',
}

type Props = {
  cell: Cell
  /** The row's dates or time. */
  rowTitle: string
  isWaitlist: boolean
  /** Shows the name in the cell, for a grid without a header. */
  hasName: boolean
  onPress: () => void
}

export function GridCell({ cell, rowTitle, isWaitlist, hasName, onPress }: Props) {
  const { person, isSelected, restriction } = cell
  const { t } = useTranslation('wizard')
  const styles = useStyles(createStyles)
  const label = restriction
    ? t(`grid.cells.${RESTRICTION_KEYS[restriction.reasonCode] ?? 'closed'}`)
    : isWaitlist && t('grid.cells.waitlist')

  function getAppearance(): { color: ColorName; style?: object } {
    if (restriction) return { color: 'textSecondary', style: styles.restricted }
    if (!isSelected) return { color: isWaitlist ? 'warning' : 'textSecondary' }
    if (isWaitlist) return { color: 'warning', style: styles.waitlisted }
    const personColor = getPersonColor(person.colorIndex)
    return { color: 'onHeader', style: { backgroundColor: personColor, borderColor: personColor } }
  }

  const { color, style } = getAppearance()
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinDetails(person.firstName, rowTitle, label)}
      disabled={restriction !== undefined}
      onPress={onPress}
      style={[styles.cell, hasName ? styles.named : styles.fixed, style]}>
      {(isSelected || !label) && (
        <Icon name={isSelected ? 'check' : 'plus'} size={label ? 14 : 20} color={color} />
      )}
      {(hasName || label) && (
        <Text variant="tag" color={color} align="center" style={styles.label}>
          {joinDetails(hasName && person.firstName, label)}
        </Text>
      )}
    </Touchable>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
    },
    fixed: { width: CELL_WIDTH, minHeight: 48 },
    named: {
      maxWidth: '100%',
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    label: { flexShrink: 1 },
    restricted: { borderColor: colors.surface, backgroundColor: colors.surface },
    waitlisted: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  })
}
