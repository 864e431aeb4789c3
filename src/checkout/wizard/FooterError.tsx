import { StyleSheet } from 'react-native'

import { ErrorNotice } from '../../components'
import { spacing } from '../../theme'

type Props = { error: unknown }

/** A failed write, at full width above a footer whose summary narrows its own content. */
export function FooterError({ error }: Props) {
  return <ErrorNotice error={error} style={styles.notice} />
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
})
