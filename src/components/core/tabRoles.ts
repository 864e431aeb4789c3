import { Platform, type ViewProps } from 'react-native'

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the buttons of a `tabbar` as tabs, provided
// that view flattening leaves them inside it.
const isIos = Platform.OS === 'ios'

export const TAB_LIST_PROPS: ViewProps = isIos
  ? { accessibilityRole: 'tabbar', collapsable: false }
  : { role: 'tablist' }

export const TAB_ROLE = isIos ? 'button' : 'tab'
