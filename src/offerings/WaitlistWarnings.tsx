import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Notice } from '../components'
import { spacing } from '../theme'

type Props = { items: { waitlistWarning: string | null }[]; style?: StyleProp<ViewStyle> }

/** The server's warnings that a booking overlaps a waitlist entry, which is then skipped. */
export function WaitlistWarnings({ items, style }: Props) {
  return items
    .flatMap(({ waitlistWarning }) => waitlistWarning ?? [])
    .map((message) => (
      <Notice key={message} tone="warning" message={message} style={[styles.notice, style]} />
    ))
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
})
