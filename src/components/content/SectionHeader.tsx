import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Button, type Action } from '../core/Button'
import { Text } from '../core/Text'

type Props = {
  title: string
  /** Uses a 20-point title instead of the uppercase label. */
  large?: boolean
  action?: Action
  /** Removes the gutter, for a header inside padded content. */
  flush?: boolean
}

export function SectionHeader({ title, large, action, flush }: Props) {
  return (
    <View style={[styles.header, flush && styles.flush]}>
      <Text
        role="heading"
        variant={large ? 'title' : 'label'}
        color={large ? 'text' : 'textSecondary'}
        style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          variant="link"
          aria-label={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xxs,
  },
  flush: { paddingHorizontal: 0, paddingTop: spacing.xs },
  title: { flex: 1 },
  // The action's touch target must not make the header taller.
  action: { marginVertical: -spacing.md },
})
