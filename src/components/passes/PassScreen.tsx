import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsOnline } from '../../redux/connectivity'
import { InverseTheme, spacing } from '../../theme'
import { Icon } from '../core/Icon'
import { Text } from '../core/Text'
import { Header } from '../layout/Header'
import { Screen } from '../layout/Screen'

type Props = {
  title: string
  /** Replaces the offline banner, whose warning would suggest that a code may not scan. */
  offlineMessage: string
  children: ReactNode
}

/** The dark full screen of a ticket or member card. */
export function PassScreen({ title, offlineMessage, children }: Props) {
  const isOnline = useIsOnline()
  return (
    <InverseTheme>
      <Screen header={<Header title={title} leading="close" />} offlineMessage={null}>
        {!isOnline && (
          <View role="status" style={styles.status}>
            <Icon name="cloud-off-outline" size={16} color="textSecondary" />
            <Text variant="bodySmall" color="textSecondary" style={styles.message}>
              {offlineMessage}
            </Text>
          </View>
        )}
        {children}
      </Screen>
    </InverseTheme>
  )
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  message: { flexShrink: 1 },
})
