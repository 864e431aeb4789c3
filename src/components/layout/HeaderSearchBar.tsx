import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import {
  fonts,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  useTheme,
  type Theme,
} from '../../theme'
import { Icon } from '../core/Icon'
import { IconButton } from '../core/IconButton'

export type SearchProps = {
  value: string
  onChangeText: (value: string) => void
  placeholder: string
}

type Props = SearchProps & {
  /** Without it, the button only clears the text. */
  onClose?: () => void
}

export function HeaderSearchBar({ value, onChangeText, placeholder, onClose }: Props) {
  const { t } = useTranslation('common')
  const { colors } = useTheme()
  const styles = useStyles(createStyles)

  function closeSearch() {
    onChangeText('')
    onClose?.()
  }

  return (
    <View style={styles.container}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {onClose && <IconButton icon="close" label={t('closeSearch')} onPress={closeSearch} />}
      {!onClose && value !== '' && (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={closeSearch} />
      )}
    </View>
  )
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: 10,
      paddingLeft: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.headerSurface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
  })
}
