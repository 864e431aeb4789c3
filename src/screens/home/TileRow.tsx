import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useMe } from '../../api/MeContext'
import { CountBadge, Icon, SectionHeader, Text, Touchable } from '../../components'
import { filterByFeature } from '../../navigation/features'
import { useOpenTarget } from '../../navigation/useOpenTarget'
import { radii, spacing, useIsCompactLayout, useStyles, type Theme } from '../../theme'
import type { Tile } from './tiles'

type Props = { tiles: Tile[]; title?: string; counts?: Partial<Record<Tile['feature'], number>> }

const COMPACT_TILE_MIN_WIDTH = 120

export function TileRow({ tiles, title, counts = {} }: Props) {
  const { t } = useTranslation('home')
  const styles = useStyles(createStyles)
  const openTarget = useOpenTarget()
  const { fontScale } = useWindowDimensions()
  const isCompact = useIsCompactLayout()
  const visibleTiles = filterByFeature(tiles, useMe().features)
  const compactStyle = [styles.compactTile, { flexBasis: COMPACT_TILE_MIN_WIDTH * fontScale }]

  if (visibleTiles.length === 0) return null
  return (
    <View style={styles.section}>
      {title ? <SectionHeader flush title={title} /> : null}
      <View style={styles.row}>
        {visibleTiles.map(({ feature, icon, target }) => (
          <Touchable
            key={feature}
            aria-label={
              counts[feature]
                ? t('tileWithCount', { title: t(`tiles.${feature}`), number: counts[feature] })
                : undefined
            }
            onPress={() => openTarget(target)}
            style={[styles.tile, isCompact && compactStyle]}>
            <Icon name={icon} />
            <Text variant="bodySmallMedium" align="center" style={styles.label}>
              {t(`tiles.${feature}`)}
            </Text>
            <CountBadge
              count={counts[feature] ?? 0}
              style={[styles.badge, isCompact && styles.compactBadge]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    section: { gap: spacing.xs },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexBasis: 0,
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    compactTile: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
    badge: { position: 'absolute', top: 6, right: 6 },
    compactBadge: { top: spacing.xxs, right: spacing.xxs },
    label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  })
}
