import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line } from 'react-native-svg'

import { formatFullName } from '../../formatting'
import { brand, LightTheme, spacing, useTheme } from '../../theme'
import { Avatar } from '../content/Avatar'
import { Tag, type TagProps } from '../content/Tag'
import { Text } from '../core/Text'

type Props = {
  cover: ReactNode
  title: string
  subtitle: string
  holder: { firstName: string; lastName: string; colorIndex: number }
  caption?: string
  tag?: TagProps
  /** The barcode, including its quiet zone. */
  children: ReactNode
}

const NOTCH_RADIUS = 10

/** A ticket or member card. It is white in every appearance, as scanners require. */
export function PassCard({ cover, title, subtitle, holder, caption, tag, children }: Props) {
  const { colors } = useTheme()
  return (
    <LightTheme>
      <View style={styles.card}>
        {cover}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Svg width="100%" height={2 * NOTCH_RADIUS}>
          <Line
            x2="100%"
            y1="50%"
            y2="50%"
            stroke={colors.onHeaderSecondary}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
          <Circle cx="0%" cy="50%" r={NOTCH_RADIUS} fill={colors.background} />
          <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={colors.background} />
        </Svg>
        {children}
        <View style={styles.footer}>
          <View style={styles.holder}>
            <Avatar name={holder.firstName} colorIndex={holder.colorIndex} size={24} />
            <Text variant="title" style={styles.holderName}>
              {formatFullName(holder)}
            </Text>
          </View>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
          {tag && <Tag {...tag} />}
        </View>
      </View>
    </LightTheme>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: 12, backgroundColor: brand.white },
  heading: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  footer: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  holder: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  holderName: { flexShrink: 1 },
})
