import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useTheme } from '../../theme'

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshContent() {
    setIsRefreshing(true)
    try {
      await onRefresh?.()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        colors={[colors.accent]}
        tintColor={colors.textSecondary}
      />
    )
  )
}
