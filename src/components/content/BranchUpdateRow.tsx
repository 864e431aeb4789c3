import type { BranchUpdateResponse } from '../../api/generated'
import { formatTimeAgo } from '../../formatting'
import { Text } from '../core/Text'
import { ListRow } from './ListRow'

type Props = { update: BranchUpdateResponse; onPress: () => void }

export function BranchUpdateRow({ update, onPress }: Props) {
  return (
    <ListRow chevron title={update.title} onPress={onPress}>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {update.summary}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatTimeAgo(update.postedAt)}
      </Text>
    </ListRow>
  )
}
