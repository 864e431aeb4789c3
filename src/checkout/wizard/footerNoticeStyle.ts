import { spacing } from '../../theme'

/** For a notice at full width above a footer whose summary narrows its own content. */
export const footerNoticeStyle = { marginHorizontal: spacing.gutter, marginVertical: spacing.sm }
