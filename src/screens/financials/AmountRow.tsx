import { ListRow, Tag, type ListRowProps, type TagProps } from '../../components'
import { formatCurrency } from '../../formatting'
import { useIsCompactLayout } from '../../theme'

type Props = Omit<ListRowProps, 'tags' | 'trailing' | 'value'> & {
  amountCents: number
  currency: string
  tag?: TagProps
}

/** A row that ends in an amount. Its tag moves under the title when the width is limited. */
export function AmountRow({ amountCents, currency, tag, ...rowProps }: Props) {
  const isCompact = useIsCompactLayout()
  return (
    <ListRow
      {...rowProps}
      tags={tag && isCompact ? [tag] : []}
      trailing={tag && !isCompact ? <Tag {...tag} /> : null}
      value={formatCurrency(amountCents, currency)}
    />
  )
}
