import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { radii, spacing, useTheme } from '../../theme'
import { Touchable } from '../core/Touchable'
import type { Attachment } from './Attachment'

export type PreviewProps = {
  attachment: Attachment
  name: string
  /** The side of the square thumbnail, in points. */
  size?: number
  /** Shown beside the thumbnail, inside the same touch target. */
  caption?: ReactNode
}

type Props = Omit<PreviewProps, 'attachment'> & {
  isLoading: boolean
  onPress: () => void
  children: ReactNode
}

export function PreviewButton({ name, size = 56, caption, isLoading, onPress, children }: Props) {
  const { t } = useTranslation('attachments')
  const { colors } = useTheme()
  const thumbnailStyle = { width: size, height: size, backgroundColor: colors.surface }
  return (
    <Touchable
      aria-label={t('view', { name })}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}>
      <View aria-hidden style={[styles.thumbnail, thumbnailStyle]}>
        {isLoading ? <ActivityIndicator color={colors.textSecondary} /> : children}
      </View>
      {caption ? <View style={styles.caption}>{caption}</View> : null}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  caption: { flex: 1, gap: 2 },
})
