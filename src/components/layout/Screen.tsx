import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState, type ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useIsOnline } from '../../redux/connectivity'
import { useTheme } from '../../theme'
import { OfflineBanner } from '../feedback/OfflineBanner'
import { ScreenFooter, type FooterSummary } from './ScreenFooter'
import { ScrollContent } from './ScrollContent'
import { UpdatedAtContext } from './useReportUpdatedAt'

type Props = {
  header?: ReactNode
  footer?: ReactNode
  footerSummary?: FooterSummary
  /** Wraps the children in a ScrollContent, which receives `padded` and `onRefresh`. */
  scrollable?: boolean
  padded?: boolean
  onRefresh?: () => unknown
  /** Replaces the offline banner's text. `null` hides the banner. */
  offlineMessage?: string | null
  children: ReactNode
}

export function Screen({
  header,
  footer,
  footerSummary,
  scrollable,
  padded,
  onRefresh,
  offlineMessage,
  children,
}: Props) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const isOnline = useIsOnline()
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined
  const [updatedAt, setUpdatedAt] = useState<number>()
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {!isOnline && offlineMessage !== null && (
          <OfflineBanner message={offlineMessage} updatedAt={updatedAt} />
        )}
        <View style={styles.fill}>
          <UpdatedAtContext value={setUpdatedAt}>
            {scrollable ? (
              <ScrollContent padded={padded} onRefresh={onRefresh}>
                {children}
              </ScrollContent>
            ) : (
              children
            )}
          </UpdatedAtContext>
        </View>
        {footer ? <ScreenFooter summary={footerSummary}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
