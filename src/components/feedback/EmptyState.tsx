import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, spacing, useIsCompactLayout, useStyles, type Theme } from '../../theme'
import { Button, type Action } from '../core/Button'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'
import { useAnnouncement } from './useAnnouncement'

type Props = { icon: IconName; title?: string; message: string; action?: Action }

export function EmptyState({ icon, title, message, action }: Props) {
  const { t } = useTranslation('common')
  const styles = useStyles(createStyles)
  const isCompact = useIsCompactLayout()
  useAnnouncement(title ? `${title}. ${message}` : message)
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={styles.ring}>
        <View style={[styles.disc, isCompact && styles.compactDisc]}>
          <Icon name={icon} size={isCompact ? 32 : 48} />
        </View>
      </View>
      <Text role="heading" variant={isCompact ? 'title' : 'headline'} align="center">
        {title ?? t('empty.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { gap: spacing.sm, paddingHorizontal: 40, paddingVertical: 48 },
    compactContainer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xl },
    ring: {
      alignSelf: 'center',
      marginBottom: spacing.sm,
      padding: spacing.sm,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: radii.pill,
    },
    disc: {
      width: 112,
      height: 112,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    compactDisc: { width: 64, height: 64 },
    action: { marginTop: spacing.lg },
  })
}
