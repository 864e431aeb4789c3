import { StyleSheet } from 'react-native'

import { Button, type Action } from '../../components'
import { spacing } from '../../theme'

/** The button that follows the last row of a list. */
export function AddButton(action: Action) {
  return <Button {...action} variant="outline" icon="plus" style={styles.button} />
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.gutter, marginVertical: spacing.lg },
})
