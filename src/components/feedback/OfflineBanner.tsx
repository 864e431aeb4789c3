import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatTimeAgo } from '../../formatting'
import { spacing, useStyles, type Theme } from '../../theme'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { useNow } from '../core/useNow'

type Props = { message?: string; updatedAt?: number }

export function OfflineBanner({ message, updatedAt }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)
  const now = useNow(60_000)
  const defaultMessage = updatedAt
    ? t('offline.bannerWithAge', { age: formatTimeAgo(updatedAt, now) })
    : t('offline.banner')
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="bodySmallMedium" color="warning" style={styles.message}>
        {message ?? defaultMessage}
      </Text>
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      backgroundColor: colors.warningContainer,
    },
    message: { flex: 1 },
  })
}
