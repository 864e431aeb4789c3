import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useStyles, type Theme } from '../../theme'
import { IconButton } from '../core/IconButton'
import { Text } from '../core/Text'

type Props = { pageIndex: number; pageCount: number; onSelect: (pageIndex: number) => void }

const MAX_DOT_COUNT = 10

export function PageControl({ pageIndex, pageCount, onSelect }: Props) {
  const { t } = useTranslation('tickets')
  const styles = useStyles(createStyles)
  const position = t('pager.position', { number: pageIndex + 1, total: pageCount })
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('pager.previous')}
        disabled={pageIndex === 0}
        onPress={() => onSelect(pageIndex - 1)}
      />
      <View accessible role="img" aria-label={position} style={styles.row}>
        {pageCount > MAX_DOT_COUNT ? (
          <Text variant="bodySmallMedium">{position}</Text>
        ) : (
          Array.from({ length: pageCount }, (_, index) => (
            <View key={index} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
          ))
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('pager.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onSelect(pageIndex + 1)}
      />
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.outline },
    selectedDot: { width: 18, backgroundColor: colors.text },
  })
}
