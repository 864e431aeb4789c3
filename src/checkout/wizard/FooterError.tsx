import { ErrorNotice } from '../../components'
import { spacing } from '../../theme'

export const footerNoticeStyle = { marginHorizontal: spacing.gutter, marginVertical: spacing.sm }

type Props = { error: unknown }

/** A failed write, at full width above a footer whose summary narrows its own content. */
export function FooterError({ error }: Props) {
  return <ErrorNotice error={error} style={footerNoticeStyle} />
}
