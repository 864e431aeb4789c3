import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing, useStyles, type Theme } from '../../theme'
import { FloatingCard } from './FloatingCard'

export function FloatingCards() {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      <View style={styles.pageBackground} />
      <FloatingCard
        icon="barcode-scan"
        title={t('cards.checkIn')}
        subtitle={t('cards.memberCards')}
        onPress={() => navigation.navigate('MemberCards')}
      />
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      zIndex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    pageBackground: {
      position: 'absolute',
      top: 38,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.background,
    },
  })
}
