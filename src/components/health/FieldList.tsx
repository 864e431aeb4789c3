import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../../theme'
import { Button } from '../core/Button'
import { IconButton } from '../core/IconButton'

type Props = {
  rows: readonly { id: string }[]
  maxCount: number
  addLabel: string
  getRemoveLabel: (index: number) => string
  renderRow: (index: number) => ReactNode
  onAdd: () => void
  onRemove: (index: number) => void
}

/** The offset that aligns the remove button with the row's first input. */
const LABEL_HEIGHT = 28

/** The rows of a field array, with buttons to add and remove one. */
export function FieldList(props: Props) {
  const { rows, maxCount, addLabel, getRemoveLabel, renderRow, onAdd, onRemove } = props
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <View style={styles.fields}>{renderRow(index)}</View>
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={getRemoveLabel(index)}
            onPress={() => onRemove(index)}
            style={[styles.removeButton, { marginTop: LABEL_HEIGHT * fontScale }]}
          />
        </View>
      ))}
      {rows.length < maxCount && (
        <Button
          small
          variant="outline"
          icon="plus"
          label={addLabel}
          onPress={onAdd}
          style={styles.addButton}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1, gap: spacing.sm },
  removeButton: { marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start', maxWidth: '100%' },
})
