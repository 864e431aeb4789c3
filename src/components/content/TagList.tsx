import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Tag, type TagProps } from './Tag'

type Props = { tags: readonly TagProps[] }

export function TagList({ tags }: Props) {
  if (tags.length === 0) {
    return null
  }
  return (
    <View style={styles.list}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
})
