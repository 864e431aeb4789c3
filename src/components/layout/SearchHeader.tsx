import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { InverseTheme, useTheme } from '../../theme'
import { HeaderNavigationButton } from './HeaderNavigationButton'
import { HeaderSearchBar, type SearchProps } from './HeaderSearchBar'

/** The header of a screen whose only purpose is to search. */
export function SearchHeader(props: SearchProps) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <InverseTheme>
      <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
        <View style={styles.bar}>
          <HeaderNavigationButton type="back" />
          <HeaderSearchBar {...props} />
        </View>
      </View>
    </InverseTheme>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
})
