import { StyleSheet, View } from 'react-native'
import { CategoryArtwork } from '../../assets/artwork/CategoryArtwork'
import { spacing } from '../../theme'
import { Text } from '../core/Text'
import { Card } from './Card'
import { CategoryLabel } from './CategoryLabel'
import { Tag, type TagProps } from './Tag'

type Props = {
  category: string
  motif?: string
  /** Follows the category's name, such as "Ages 6–12". */
  categoryDetail?: string
  photoUrl?: string | null
  title: string
  subtitle: string
  price?: string
  tag?: TagProps
  /** Names what a press leads to. It replaces `price`. */
  actionLabel?: string
  /** Shortens the artwork and omits the category's name. */
  compact?: boolean
  onPress?: () => void
}

export function OfferingCard({
  category,
  motif,
  categoryDetail,
  photoUrl,
  title,
  subtitle,
  price,
  tag,
  actionLabel,
  compact,
  onPress,
}: Props) {
  return (
    <Card
      onPress={onPress}
      cover={
        <CategoryArtwork
          category={category}
          motif={motif}
          photoUrl={photoUrl}
          height={compact ? 76 : 92}
        />
      }>
      {!compact && <CategoryLabel category={category} motif={motif} detail={categoryDetail} />}
      <Text variant={compact ? 'heading' : 'subtitle'}>{title}</Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
      {price || tag ? (
        <View style={styles.footer}>
          {!actionLabel && <Text variant="heading">{price}</Text>}
          {tag && <Tag {...tag} />}
          {actionLabel ? (
            <Text variant="bodySmallMedium" color="link">
              {actionLabel}
            </Text>
          ) : null}
        </View>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
})
