import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHasLargeText, type ColorName } from '../../theme'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { Row, type RowProps } from './Row'
import type { TagProps } from './Tag'
import { TagList } from './TagList'

export type ListRowProps = RowProps & {
  title: string
  titleVariant?: 'bodyMedium' | 'heading' | 'body'
  titleColor?: ColorName
  subtitle?: string | null
  tags?: readonly TagProps[]
  icon?: IconName
  leading?: ReactNode
  trailing?: ReactNode
  /** A bold amount or count at the end of the row. */
  value?: string
  chevron?: boolean
}

export function ListRow({
  title,
  titleVariant = 'bodyMedium',
  titleColor = 'text',
  subtitle,
  tags = [],
  icon,
  leading,
  trailing,
  value,
  chevron,
  children,
  ...rowProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText()
  const valueText = value ? <Text variant="heading">{value}</Text> : null
  return (
    <Row {...rowProps}>
      {icon && <Icon name={icon} color={titleColor} />}
      {leading}
      <View style={styles.content}>
        <Text variant={titleVariant} color={rowProps.disabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && valueText}
        <TagList tags={tags} />
        {children}
      </View>
      {trailing}
      {!hasLargeText && valueText}
      {chevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </Row>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 1 },
})
