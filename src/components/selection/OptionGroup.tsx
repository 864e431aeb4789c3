import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Text } from '../core/Text'
import { OptionChips, type OptionChipsProps } from './OptionChips'

/** A titled single choice in a FilterSheet. */
export function OptionGroup<Value>(props: OptionChipsProps<Value>) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="textSecondary">
        {props.label}
      </Text>
      <OptionChips {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
})
