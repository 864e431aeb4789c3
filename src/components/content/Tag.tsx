import { StyleSheet, View } from 'react-native'
import { radii, spacing, tones, useTheme, type Tone } from '../../theme'
import { Icon, type IconName } from '../core/Icon'
import { Text } from '../core/Text'

export type TagProps = { label: string; tone?: Tone; icon?: IconName }

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme()
  const { foreground, background } = tones[tone]
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
})
